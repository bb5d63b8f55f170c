import Trash2 from 'lucide-react-native/icons/trash-2';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Columns,
  SegmentedControl,
  ValueRow,
} from '~components/Common';
import {
  AmountField,
  FormSheet,
  SwitchField,
  TaxRateField,
  TextField,
} from '~components/Form';
import {calculateLineTotal} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {lineAmountsFormSchema, lineFormSchema} from '~domain/schemas/document';
import {useValidatedForm} from '~hooks/useValidatedForm';
import {createId} from '~services/createRecord';

function getNewLineValues(defaults) {
  return {
    ...defaults,
    id: createId(),
    description: '',
    quantity: '1',
    unitPrice: '',
    isDiscount: false,
  };
}

function getLineValues(line) {
  return {
    ...line,
    quantity: String(line.quantity),
    unitPrice: formatYen(Math.abs(line.unitPrice)),
    isDiscount: line.unitPrice < 0,
  };
}

/** Chooses between a charge and a discount. A discount without a description gets one in the document's `language`. */
function DiscountField({form, language}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'isDiscount'});

  function handleChange(isDiscount) {
    field.onChange(isDiscount);
    if (isDiscount && form.getValues('description') === '') {
      form.setValue(
        'description',
        t('documents.lines.discount', {lng: language}),
        {shouldValidate: true},
      );
      form.setFocus('unitPrice');
    }
  }

  return (
    <SegmentedControl
      label={t('documents.lines.kind')}
      options={[
        {value: false, label: t('documents.lines.charge')},
        {value: true, label: t('documents.lines.discount')},
      ]}
      value={field.value}
      onChange={handleChange}
    />
  );
}

function LineTotalPreview({form}) {
  const {t} = useTranslation();
  const {data: amounts} = lineAmountsFormSchema.safeParse(
    useWatch({control: form.control}),
  );
  return (
    <ValueRow
      label={t('documents.lines.amount')}
      value={amounts ? formatYen(calculateLineTotal(amounts)) : '–'}
      isEmphasized
    />
  );
}

/** Edits `line`, or a new line that starts with the tax rate and withholding of `defaults` if `line` is undefined. */
export function LineSheet({
  line,
  defaults,
  language,
  onSave,
  onRemove,
  onClose,
}) {
  const {t} = useTranslation();
  const form = useValidatedForm(
    lineFormSchema,
    line ? getLineValues(line) : getNewLineValues(defaults),
  );

  function saveLine(values) {
    onSave(values);
    return true;
  }

  function removeLine() {
    onClose();
    onRemove(line);
  }

  return (
    <FormSheet
      form={form}
      title={t(line ? 'documents.lines.editTitle' : 'documents.lines.newTitle')}
      saveLabel={t('documents.lines.save')}
      onSave={saveLine}
      onClose={onClose}
      secondaryButton={
        line && (
          <ActionButton
            icon={Trash2}
            label={t('common.delete')}
            variant="outline"
            onPress={removeLine}
          />
        )
      }>
      <DiscountField form={form} language={language} />
      <TextField
        form={form}
        name="description"
        label={t('documents.lines.description')}
        placeholder={t('documents.lines.descriptionPlaceholder')}
        nextName="unitPrice"
        autoFocus={!line}
      />
      <Columns>
        <AmountField
          form={form}
          name="unitPrice"
          label={t('documents.lines.unitPrice')}
          nextName="quantity"
        />
        <TextField
          form={form}
          name="quantity"
          label={t('documents.lines.quantity')}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Columns>
      <LineTotalPreview form={form} />
      <TaxRateField form={form} />
      <SwitchField
        form={form}
        name="isWithholdingEnabled"
        label={t('documents.lines.withholding')}
      />
    </FormSheet>
  );
}
