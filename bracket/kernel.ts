import loadKernel, { type CrossSection, type Manifold } from 'manifold-3d';

import type { PointMm } from '@/lib/bracket/dimensions';

const kernel = await loadKernel();
kernel.setup();

export type Solid = Manifold;
export type Shape = CrossSection;
// eslint-disable-next-line @typescript-eslint/no-redeclare -- each is a type and its constructor, as a class is
export const { Manifold: Solid, CrossSection: Shape } = kernel;

export type Span = readonly [from: number, to: number];

const SEGMENTS = 48;

export function box([x0, x1]: Span, [y0, y1]: Span, [z0, z1]: Span): Solid {
  return Solid.cube([x1 - x0, y1 - y0, z1 - z0]).translate(x0, y0, z0);
}

export const around = (centre: number, width: number): Span => [centre - width / 2, centre + width / 2];

export function disc(diameter: number, [x, y]: PointMm = [0, 0], segments = SEGMENTS): Shape {
  return Shape.circle(diameter / 2, segments).translate(x, y);
}

export const polygon = (points: readonly PointMm[]): Shape => Shape.evenOdd(points.map(([x, y]) => [x, y]));

/** Rounds the outer corners, and fillets the inner ones. */
export function rounded(shape: Shape, outerRadius: number, innerRadius = 0): Shape {
  return [innerRadius, -innerRadius - outerRadius, outerRadius]
    .reduce((result, delta) => result.offset(delta, 'Round', 2, SEGMENTS), shape)
    .simplify(0.01);
}

export const alongZ = (xy: Shape, [z0, z1]: Span): Solid => xy.extrude(z1 - z0).translate(0, 0, z0);

export const alongY = (xz: Shape, [y0, y1]: Span): Solid => alongZ(xz, [-y1, -y0]).rotate(90, 0, 0);

export const alongX = (yz: Shape, span: Span): Solid => alongZ(yz, span).rotate(90, 0, 90);

/** Turns a profile of [radius, z] points about Z. */
export function turned(profile: readonly PointMm[], segments = SEGMENTS): Solid {
  return polygon(profile).revolve(segments);
}

/** A disc with scallops for the fingers to turn it by. */
export function fluted(diameter: number, flutes: number): Shape {
  const scallop = disc(diameter / 4, [diameter / 2 + 1, 0], 16);
  const scallops = Array.from({ length: flutes }, (_, index) => scallop.rotate((360 * index) / flutes));
  return disc(diameter).subtract(Shape.union(scallops));
}

/** With its mirror image across X = 0. */
export const withTwin = (solid: Solid): Solid => solid.add(solid.mirror([1, 0, 0]));
