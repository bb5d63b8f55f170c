import {useNavigation} from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, IconButton} from '~components/Common';
import {useGatedNavigation} from '~hooks/useGatedNavigation';

export function AddMenuButton() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const openGatedScreen = useGatedNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const actions = [
    {
      icon: BriefcaseBusiness,
      tone: 'blue',
      label: t('projects.add'),
      onPress: () => openGatedScreen('projects', 'ProjectForm'),
    },
    {
      icon: ReceiptJapaneseYen,
      tone: 'orange',
      label: t('home.addExpense'),
      onPress: () => navigation.navigate('ExpenseForm'),
    },
    {
      icon: Users,
      tone: 'green',
      label: t('clients.add'),
      onPress: () => openGatedScreen('clients', 'ClientForm'),
    },
  ];

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('home.add')}
        variant="accent"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('home.add')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
