import { companySettings, thresholds, updateCompany } from '@cab/core/companies/schema';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { FormScreen } from '../../forms/FormScreen';
import { typedInteger } from '../../forms/numbers';
import { useGo } from '../../navigation/go';
import { useCompany, useFormat } from '../../store/member';
import { useOutcomeToast, useWrite } from '../../store/write';
import { Segmented } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { checkPhone, CompanyFields } from './CompanyFields';
import { thresholdWords, unitNames, type Threshold } from './wording';

const names = thresholds.keyof().options;

function eachThreshold<T>(make: (name: Threshold) => T): Record<Threshold, T> {
  return Object.fromEntries(names.map((name) => [name, make(name)])) as Record<Threshold, T>;
}

export function CompanyFormScreen(): ReactNode {
  const company = useCompany();
  const format = useFormat();
  const go = useGo();
  const tell = useOutcomeToast();
  const [send] = useWrite(updateCompany);
  const form = useForm({
    schema: companySettings,
    initial: {
      ...company,
      phone: format.phone(company.phone),
      ...eachThreshold((name) => String(company[name])),
    },
    toInput: (values) => ({ ...values, ...eachThreshold((name) => typedInteger(values[name])) }),
    check: (values) => checkPhone(values),
    submit: (body, { clientId }) => send({ body }, { clientId }),
    onDone: (outcome) => {
      tell(outcome, 'Settings saved.');
      go.back();
    },
  });
  return (
    <FormScreen form={form} title="Company settings">
      <CompanyFields form={form} />
      <Field label="Distances">
        <Segmented
          label="Distances"
          {...form.choice('distanceUnit')}
          options={companySettings.shape.distanceUnit.options.map((value) => ({
            value,
            label: unitNames[value],
          }))}
        />
      </Field>
      <TextField
        label="Currency"
        {...form.text('currency')}
        figure
        autoCapitalize="characters"
        autoCorrect={false}
        hint="Its three letters, such as EUR. Fares already recorded are not converted."
      />
      <Section title="What needs attention" style={{ marginTop: 8 }} />
      {names.map((name) => (
        <TextField
          key={name}
          {...thresholdWords[name]}
          {...form.text(name)}
          figure
          inputMode="numeric"
          trailing={
            <Text variant="label" style={{ paddingRight: 12 }}>
              minutes
            </Text>
          }
        />
      ))}
    </FormScreen>
  );
}
