import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { NAME_KEYBOARD, TextBox } from '@/components/text-box';
import { search } from '@/lib/search';
import { customersNamed, useCustomer } from '@/state/customers';
import { FIELD_LIMITS } from '@/state/field-limits';
import { useData } from '@/state/store';

import { SHARED_NAME, type VehicleFormControl } from './schema';

/** As many as fit between the field and a small phone's keyboard. */
const MOST_SHOWN = 2;
/** By how many customers have the typed name. */
const HINTS = ['Save adds a new customer with this name.', 'Save links your customer of this name.'];

export function CustomerPicker({ control }: { control: VehicleFormControl }): ReactElement {
  const { field: customerId } = useController({ control, name: 'customerId' });
  const {
    field: { ref, value: name, onChange: setName },
    fieldState: { error },
  } = useController({ control, name: 'typedCustomer' });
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
  return (
    <TextBox
      label="Find or add a customer"
      limit={FIELD_LIMITS.customerName}
      hint={name.trim() && (HINTS[customersNamed(name).length] ?? SHARED_NAME)}
      ref={ref}
      error={error?.message}
      value={name}
      onChangeText={setName}
      {...NAME_KEYBOARD}
    >
      {newestMatches.map((customer) => (
        <Button
          key={customer.id}
          kind="outline"
          icon="user"
          label={[customer.name, customer.phone].filter(Boolean).join(' · ')}
          onPress={() => choose(customer.id)}
        />
      ))}
    </TextBox>
  );
}
