import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, IconButton, ScreenHeader} from '~components/Common';
import {DocumentStatusChip} from '~components/Documents/DocumentStatusChip';
import {useClient} from '~hooks/useClients';
import {useProject} from '~hooks/useProjects';

/** `menuActions` are ActionSheet's; without any, there is no menu button. */
export function DocumentHeader({document, menuActions, children}) {
  const {t} = useTranslation();
  const project = useProject(document.projectId);
  const client = useClient(project?.clientId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = t(`documents.types.${document.type}`);

  return (
    <ScreenHeader
      leading="back"
      title={title}
      subtitle={client && `${project.title} · ${client.name}`}
      actions={
        <>
          <DocumentStatusChip status={document.status} />
          {menuActions.length > 0 && (
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              variant="header"
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </>
      }>
      {children}
      {isMenuOpen && (
        <ActionSheet
          title={`${title} ${document.number}`}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenHeader>
  );
}
