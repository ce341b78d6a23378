import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { askToConfirm } from '@/components/confirm-dialog';
import { FormField } from '@/components/form-field';
import { LapsedPlanNotice } from '@/components/lapsed-plan-notice';
import { MechanicOnlyPage } from '@/components/mechanic-only-page';
import { MissingPage } from '@/components/missing-page';
import { Page } from '@/components/page';
import { useEditForm } from '@/hooks/use-edit-form';
import { goBack } from '@/services/go-back';
import { addCustomer, deleteCustomer, updateCustomer, useCustomer } from '@/state/customers';
import { FIELD_LIMITS } from '@/state/field-limits';
import { usePlanRights } from '@/state/plan';
import { type Customer, type CustomerFields, customerFieldsSchema } from '@/state/records';

import { CustomerVehicles } from './customer-vehicles';

const BLANK: CustomerFields = { name: '', phone: '', email: '', notes: '' };

const formSchema = customerFieldsSchema.extend({
  email: customerFieldsSchema.shape.email.regex(
    /^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    'An address looks like name@example.com.',
  ),
});

/** Adds a customer, or shows and edits the one that the route names. */
export function CustomerScreen(): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const customer = useCustomer(customerId);
  const { mechanicTools } = usePlanRights();
  const editable = mechanicTools === 'full';
  const { form, onValid, close } = useEditForm(formSchema, customer ?? BLANK);
  if (customerId && !customer) return <MissingPage what="customer" />;

  function save(fields: CustomerFields): void {
    const saved = customer ? updateCustomer(customer.id, fields) : addCustomer(fields);
    if (saved) close(goBack);
    else router.push('/plans');
  }

  async function confirmAndDelete({ id, name }: Customer): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete this customer?',
      message: `The details and notes of ${name} will be deleted. Their vehicles and alignments are kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    close(goBack);
    deleteCustomer(id);
  }

  const shared = { control: form.control, readOnly: !editable };
  if (mechanicTools === 'none')
    return <MechanicOnlyPage title="Customers" intro="Keep this customer’s details with their vehicles." />;
  return (
    <Page
      eyebrow="Customer"
      title={customer?.name ?? 'Add customer'}
      footer={editable && <Button label="Save" icon="check" onPress={onValid(save)} />}
    >
      <LapsedPlanNotice />
      <FormField
        {...shared}
        name="name"
        label="Name"
        limit={FIELD_LIMITS.customerName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        {...shared}
        name="phone"
        label="Phone (optional)"
        limit={FIELD_LIMITS.phone}
        inputMode="tel"
      />
      <FormField
        {...shared}
        name="email"
        label="Email (optional)"
        limit={FIELD_LIMITS.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...shared}
        name="notes"
        label="Notes (optional)"
        limit={FIELD_LIMITS.customerNotes}
        multiline
      />
      {customer && (
        <>
          <CustomerVehicles customerId={customer.id} editable={editable} />
          <Button
            label="Delete customer"
            kind="danger"
            icon="trash-2"
            onPress={() => confirmAndDelete(customer)}
          />
        </>
      )}
    </Page>
  );
}
