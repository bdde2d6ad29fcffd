import { useState } from 'react';

import { DeleteDataRow } from '../../components/account/DeleteDataRow';
import { HelpButton } from '../../components/help/HelpButton';
import { CsvExample } from '../../components/transfer/CsvExample';
import { ExportControls } from '../../components/transfer/ExportControls';
import { ImportCard } from '../../components/transfer/ImportCard';
import { ListGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectHasProfile } from '../../store/selectors/profileSelectors';
import type { ImportFile } from '../../store/transfer/pickImportFile';
import { CsvImportFlow } from './CsvImportFlow';
import { RestoreFlow } from './RestoreFlow';

/** The steps of an import share this route, because a parsed file cannot be a route parameter. */
export function DataScreen() {
  const { t } = useTranslation();
  const hasProfile = useAppSelector(selectHasProfile);
  const [file, setFile] = useState<ImportFile>();
  const closeFile = () => setFile(undefined);

  if (file?.format === 'csv') return <CsvImportFlow file={file} onClose={closeFile} />;
  if (file?.format === 'backup') return <RestoreFlow file={file} onClose={closeFile} />;

  const importCard = <ImportCard isPrimary={!hasProfile} onFileRead={setFile} />;
  return (
    <Screen
      title={t('data.title')}
      actions={<HelpButton topic={hasProfile ? 'backup' : 'import'} />}
      testID="data-screen"
    >
      {hasProfile ? (
        <>
          <ExportControls>{importCard}</ExportControls>
          <ListGroup>
            <DeleteDataRow />
          </ListGroup>
        </>
      ) : (
        <>
          {importCard}
          <CsvExample />
        </>
      )}
    </Screen>
  );
}
