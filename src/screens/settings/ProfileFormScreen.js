import {useTranslation} from 'react-i18next';
import {Card, NoticeBanner} from '~components/Common';
import {FormScreen, TextField} from '~components/Form';
import {normalizeRegistrationNumber} from '~domain/schemas/profile';
import {useProfileForm} from '~hooks/useProfileForm';

export function ProfileFormScreen() {
  const {t} = useTranslation();
  const {form, saveValues} = useProfileForm();

  return (
    <FormScreen
      form={form}
      title={t('profile.heading')}
      subtitle={t('profile.purpose')}
      saveLabel={t('profile.save')}
      savedMessage={t('profile.saved')}
      onSave={saveValues}>
      <Card>
        <TextField
          form={form}
          name="businessName"
          label={t('profile.businessName')}
          hint={t('profile.businessNameHint')}
          nextName="ownerName"
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="ownerName"
          label={t('profile.ownerName')}
          isOptional
          nextName="registrationNumber"
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          form={form}
          name="registrationNumber"
          label={t('profile.registrationNumber')}
          hint={t('profile.registrationNumberHint')}
          isOptional
          nextName="address"
          formatOnBlur={normalizeRegistrationNumber}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="address"
          label={t('profile.address')}
          isOptional
          multiline
        />
      </Card>
      <Card>
        <TextField
          form={form}
          name="bankDetails"
          label={t('profile.bankDetails')}
          hint={t('profile.bankDetailsHint')}
          isOptional
          multiline
          autoCorrect={false}
        />
      </Card>
      <NoticeBanner message={t('profile.sentDocumentsNotice')} />
    </FormScreen>
  );
}
