import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/constants/tokens';

import { Appear } from './appear';
import { FieldScroller } from './field-scroller';
import { PAGE_SCROLLING, type PageProps } from './page';
import { PageFrame } from './page-frame';
import { PageHeading } from './page-heading';

interface ListPageProps<Item> extends PageProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  empty?: ReactElement;
  /** Scrolls under the list; `children` scroll above it. */
  after?: ReactElement;
}

/** A page whose list is virtualised, so that thousands of items cost no more than a screenful. */
export function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  after,
  eyebrow,
  title,
  intro,
  children,
  ...frame
}: ListPageProps<Item>): ReactElement {
  return (
    <PageFrame {...frame}>
      <Appear style={styles.fill}>
        <FlatList
          renderScrollComponent={(props) => <FieldScroller {...props} />}
          {...PAGE_SCROLLING}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          windowSize={3}
          initialNumToRender={6}
          ListHeaderComponent={
            <>
              <PageHeading eyebrow={eyebrow} title={title} intro={intro} />
              {children}
            </>
          }
          ListHeaderComponentStyle={styles.stack}
          ListEmptyComponent={empty}
          ListFooterComponent={after}
          ListFooterComponentStyle={styles.stack}
        />
      </Appear>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, stack: { gap: space.gap } });
