import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionSheet,
  AppText,
  FittedAmount,
  IconButton,
  ScreenHeader,
} from '~components/Common';
import {calculateAmountDue, calculateProjectAmounts} from '~domain/estimates';
import {useProjectMenu} from '~hooks/useProjectMenu';
import {useIssuedInvoice} from '~hooks/useProjects';

function ProjectAmounts({project}) {
  const {t} = useTranslation();
  const issuedInvoice = useIssuedInvoice(project.id);
  const amounts = calculateProjectAmounts(project);
  const amountDue = calculateAmountDue(project, issuedInvoice);
  const lines = [
    t('projects.taxBreakdown', {...amounts, taxRate: project.taxRate}),
    amounts.withholding > 0 && t('projects.withholdingBreakdown', amounts),
    amountDue !== amounts.amountDue &&
      t('projects.invoicedAmount', {number: issuedInvoice.number, amountDue}),
  ].filter(Boolean);

  return (
    <View accessible>
      <FittedAmount
        amount={project.amountExTax}
        variant="hero"
        color="headerText"
      />
      {lines.map(line => (
        <AppText key={line} variant="caption" color="headerSecondaryText">
          {line}
        </AppText>
      ))}
    </View>
  );
}

export function ProjectHeader({project, clientName}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {openDuplicate, requestDeletion} = useProjectMenu(project);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuActions = [
    {
      icon: Copy,
      tone: 'blue',
      label: t('projects.duplicate'),
      description: t('projects.duplicateHint'),
      onPress: openDuplicate,
    },
    {
      icon: Trash2,
      label: t('projects.delete'),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <ScreenHeader
      leading="back"
      title={project.title}
      subtitle={clientName}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            variant="header"
            onPress={() =>
              navigation.navigate('ProjectForm', {projectId: project.id})
            }
          />
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            variant="header"
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }>
      <ProjectAmounts project={project} />
      {isMenuOpen && (
        <ActionSheet
          title={project.title}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenHeader>
  );
}
