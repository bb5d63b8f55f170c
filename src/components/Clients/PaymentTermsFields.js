import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '~components/Common';
import {FieldError, FieldFrame, SwitchField, TextField} from '~components/Form';
import {CLOSING_TERMS_PRESETS} from '~domain/paymentTerms';
import {ClosingTermsFields} from './ClosingTermsFields';

const DEFAULT_CLOSING_TERMS = {
  ...CLOSING_TERMS_PRESETS[0],
  businessDayConvention: 'unadjusted',
};

/** The fields of `clientFormSchema` that say when and how a client pays. */
export function PaymentTermsFields({form}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'closingTerms',
  });
  const hasClosingTerms = field.value !== null;

  function selectTermsType(usesClosingTerms) {
    if (usesClosingTerms) {
      // The day count is hidden now, so an invalid value in it must not block the save.
      form.resetField('paymentTermDays');
      field.onChange(field.value ?? DEFAULT_CLOSING_TERMS);
    } else {
      field.onChange(null);
    }
  }

  return (
    <>
      <FieldFrame label={t('clients.paymentTerms')}>
        <SegmentedControl
          label={t('clients.paymentTerms')}
          options={[
            {value: false, label: t('clients.terms.byDayCount')},
            {value: true, label: t('clients.terms.byClosingDay')},
          ]}
          value={hasClosingTerms}
          onChange={selectTermsType}
        />
      </FieldFrame>
      {hasClosingTerms ? (
        <ClosingTermsFields
          closingTerms={field.value}
          onChange={field.onChange}
        />
      ) : (
        <TextField
          form={form}
          name="paymentTermDays"
          label={t('clients.terms.paymentTermDays')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {fieldState.error && <FieldError message={fieldState.error.message} />}
      <SwitchField
        form={form}
        name="isWithholdingEnabled"
        label={t('projects.withholding')}
        hint={t('clients.withholdingHint')}
      />
    </>
  );
}
