import {useTranslation} from 'react-i18next';
import {TAX_RATES} from '~domain/money';
import {SegmentedField} from './SegmentedField';

const TAX_RATE_OPTIONS = TAX_RATES.map(taxRate => ({
  value: taxRate,
  label: `${taxRate}%`,
}));

export function TaxRateField({form}) {
  const {t} = useTranslation();
  return (
    <SegmentedField
      form={form}
      name="taxRate"
      label={t('projects.taxRate')}
      options={TAX_RATE_OPTIONS}
    />
  );
}
