import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { LinkRow } from '@/components/link-row';
import { Row } from '@/components/row';
import { TextBox } from '@/components/text-box';
import { search } from '@/lib/search';
import { addCustomer, useCustomer } from '@/state/customers';
import { FIELD_LIMITS } from '@/state/field-limits';
import { customerFieldsSchema } from '@/state/records';
import { useData } from '@/state/store';

import type { VehicleFormControl } from './schema';

const MOST_SHOWN = 4;

export function CustomerPicker({ control }: { control: VehicleFormControl }): ReactElement {
  const { field: customerId } = useController({ control, name: 'customerId' });
  const {
    field: { ref, value: name, onChange: setName },
    fieldState: { error },
  } = useController({ control, name: 'customerSearch' });
  const customers = useData((data) => data.customers);
  const chosen = useCustomer(customerId.value);

  function choose(id: string | null): void {
    setName('');
    customerId.onChange(id);
  }

  if (chosen) {
    return (
      <Card style={{ paddingVertical: 0, paddingRight: 0 }}>
        <Row spread>
          <AppText variant="strong">{chosen.name}</AppText>
          <IconButton icon="x" label={`Unlink ${chosen.name}`} onPress={() => choose(null)} />
        </Row>
      </Card>
    );
  }

  const newestMatches = search(customers, name, (customer) => `${customer.name} ${customer.phone}`)
    .slice(-MOST_SHOWN)
    .reverse();
  const newCustomer = customerFieldsSchema.safeParse({ name, phone: '', email: '', notes: '' });
  return (
    <>
      <TextBox
        label="Find or add a customer"
        limit={FIELD_LIMITS.customerName}
        ref={ref}
        error={error?.message}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {newestMatches.map((customer) => (
        <LinkRow
          key={customer.id}
          icon="user"
          title={customer.name}
          detail={customer.phone}
          onPress={() => choose(customer.id)}
        />
      ))}
      {newCustomer.success && (
        <Button
          label="Add as a new customer"
          kind="outline"
          icon="user-plus"
          onPress={() => choose(addCustomer(newCustomer.data))}
        />
      )}
    </>
  );
}
