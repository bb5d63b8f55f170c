import isMatch from 'lodash/isMatch';
import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {Columns} from '~components/Common';
import {Select} from '~components/Form';
import {MONTH_END_DAY} from '~domain/dates';
import {
  BUSINESS_DAY_CONVENTIONS,
  CLOSING_TERMS_PRESETS,
} from '~domain/paymentTerms';
import {MAX_MONTH_OFFSET} from '~domain/schemas/client';
import {describePaymentTerms} from '~translations/paymentTermsText';

/** Edits `closingTerms`, through a preset or field by field. */
export function ClosingTermsFields({closingTerms, onChange}) {
  const {t} = useTranslation();

  const presetOptions = CLOSING_TERMS_PRESETS.map((preset, index) => ({
    value: index,
    label: describePaymentTerms({closingTerms: preset}, t),
  }));
  const dayOptions = range(MONTH_END_DAY, 0).map(day => ({
    value: day,
    label:
      day === MONTH_END_DAY
        ? t('clients.terms.monthEnd')
        : t('clients.terms.day', {day}),
  }));
  const monthOptions = range(MAX_MONTH_OFFSET + 1).map(offset => ({
    value: offset,
    label: t(`clients.terms.months.${offset}`),
  }));
  const conventionOptions = BUSINESS_DAY_CONVENTIONS.map(convention => ({
    value: convention,
    label: t(`clients.terms.conventions.${convention}`),
  }));

  const bindField = name => ({
    value: closingTerms[name],
    onChange: value => onChange({...closingTerms, [name]: value}),
  });

  return (
    <>
      <Select
        label={t('clients.terms.presets')}
        options={presetOptions}
        value={CLOSING_TERMS_PRESETS.findIndex(preset =>
          isMatch(closingTerms, preset),
        )}
        placeholder={t('clients.terms.custom')}
        onChange={index =>
          onChange({...closingTerms, ...CLOSING_TERMS_PRESETS[index]})
        }
      />
      <Select
        label={t('clients.terms.closingDay')}
        options={dayOptions}
        {...bindField('closingDay')}
      />
      <Columns>
        <Select
          label={t('clients.terms.paymentMonth')}
          options={monthOptions}
          {...bindField('monthOffset')}
        />
        <Select
          label={t('clients.terms.paymentDay')}
          options={dayOptions}
          {...bindField('paymentDay')}
        />
      </Columns>
      <Select
        label={t('clients.terms.convention')}
        options={conventionOptions}
        {...bindField('businessDayConvention')}
      />
    </>
  );
}
