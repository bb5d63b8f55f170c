import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '~components/Common';
import {calculateProjectAmounts} from '~domain/estimates';
import {projectFormSchema} from '~domain/schemas/project';

/** The total with tax and withholding, updated as the user types. */
export function AmountPreview({form}) {
  const {t} = useTranslation();
  const [amountText, taxRate, isWithholdingEnabled] = useWatch({
    control: form.control,
    name: ['amountExTax', 'taxRate', 'isWithholdingEnabled'],
  });
  const parsedAmount =
    projectFormSchema.shape.amountExTax.safeParse(amountText);
  if (!parsedAmount.success) {
    return null;
  }
  const amounts = calculateProjectAmounts({
    amountExTax: parsedAmount.data,
    taxRate,
    isWithholdingEnabled,
  });

  return (
    <View>
      <AppText variant="caption" color="secondaryText" align="right">
        {t('projects.totalWithTax', amounts)}
      </AppText>
      {isWithholdingEnabled && (
        <AppText variant="caption" weight="semibold" align="right">
          {t('projects.withholdingBreakdown', amounts)}
        </AppText>
      )}
    </View>
  );
}
