/** Gives a function that puts the present address back: a browser's Back changes it before the app can refuse. */
export function rememberAddress(): () => void {
  const { href } = location;
  const { state } = history;
  return () => {
    if (location.href !== href) history.pushState(state, '', href);
  };
}
