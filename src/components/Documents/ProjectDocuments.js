import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Columns,
  RowCard,
  SectionHeading,
} from '~components/Common';
import {DOCUMENT_TYPES} from '~domain/schemas/document';
import {useProjectDocuments} from '~hooks/useDocuments';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {DocumentRow} from './DocumentRow';
import {ProOfferBanner} from './ProOfferBanner';

/** The section of the project detail screen that lists and creates quotes and invoices. */
export function ProjectDocuments({project}) {
  const {t} = useTranslation();
  const openGatedScreen = useGatedNavigation();
  const documents = useProjectDocuments(project.id);

  return (
    <>
      <SectionHeading title={t('documents.heading')} />
      {documents.length > 0 && (
        <RowCard>
          {documents.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowCard>
      )}
      <ProOfferBanner message={t('documents.proOffer')} />
      <Columns gap={8}>
        {DOCUMENT_TYPES.map(type => (
          <ActionButton
            key={type}
            label={t(`documents.create.${type}`)}
            variant="outline"
            onPress={() =>
              openGatedScreen('documents', 'Document', {
                projectId: project.id,
                type,
              })
            }
          />
        ))}
      </Columns>
    </>
  );
}
