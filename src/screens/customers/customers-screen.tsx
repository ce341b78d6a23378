import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LinkRow } from '@/components/link-row';
import { ListPage } from '@/components/list-page';
import { ViewOnlyNotice } from '@/components/view-only-notice';
import { MechanicOnlyPage } from '@/components/mechanic-only-page';
import { useSearch } from '@/hooks/use-search';
import { usePlanRights } from '@/state/plan';
import { useData } from '@/state/store';

const alphabet = new Intl.Collator();

export function CustomersScreen(): ReactElement {
  const customers = useData((data) => data.customers);
  const { mechanicTools } = usePlanRights();
  const editable = mechanicTools === 'full';
  const byName = useMemo(() => [...customers].sort((a, b) => alphabet.compare(a.name, b.name)), [customers]);
  const { found, searchBox } = useSearch(
    'Search customers',
    byName,
    ({ name, phone, email }) => `${name} ${phone} ${email}`,
  );

  if (mechanicTools === 'none')
    return (
      <MechanicOnlyPage
        title="Customers"
        intro="Keep each customer’s details with their vehicles, and print them on the report."
      />
    );
  return (
    <ListPage
      eyebrow="Mechanic"
      title="Customers"
      items={found}
      renderItem={({ id, name, phone, email }) => (
        <LinkRow
          icon="user"
          title={name}
          detail={phone || email}
          onPress={() => router.push(`/customers/${id}`)}
        />
      )}
      footer={
        editable && <Button label="Add customer" icon="plus" onPress={() => router.push('/customers/new')} />
      }
    >
      {!editable && <ViewOnlyNotice />}
      {searchBox}
      {editable && customers.length === 0 && (
        <EmptyState
          icon="users"
          title="Add your first customer"
          message="Link their vehicles, and their details appear on each report."
        />
      )}
    </ListPage>
  );
}
