import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { space } from '@/constants/tokens';

import { PageFrame, type PageFrameProps } from './page-frame';
import { PageHeading, type PageHeadingProps } from './page-heading';

export type PageProps = PageFrameProps & PageHeadingProps;

export const PAGE_SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
  contentContainerStyle: { flexGrow: 1, gap: space.gap, padding: space.page, paddingTop: space.tight },
} satisfies ScrollViewProps;

export function Page({ eyebrow, title, intro, children, ...frame }: PageProps): ReactElement {
  return (
    <PageFrame {...frame}>
      {/* A tab stop lets a keyboard scroll a page that holds only text. */}
      <ScrollView {...PAGE_SCROLLING} tabIndex={0}>
        <PageHeading eyebrow={eyebrow} title={title} intro={intro} />
        {children}
      </ScrollView>
    </PageFrame>
  );
}
