import { CRM_NAMES, type CrmType } from '@afterdial/contracts';
import type { AxiosInstance } from 'axios';
import { useCallback, useState, type ReactNode } from 'react';
import { crmRowsSchema } from '../../backend/control.schema';
import { PanelSection, PanelSelect } from './controls';
import { CrmRowEditor } from './CrmRowEditor';
import { usePolledValue } from './usePolledValue';

interface CrmRecordsSectionProps {
  control: AxiosInstance;
  crmType: CrmType;
  /** The first table holds the calls. */
  tableNames: string[];
}

export function CrmRecordsSection({
  control,
  crmType,
  tableNames,
}: CrmRecordsSectionProps): ReactNode {
  const [tableName, setTableName] = useState(tableNames[0] ?? '');
  const crmPath = `/crms/${crmType}`;
  const rows = usePolledValue(
    useCallback(
      async () =>
        crmRowsSchema.parse(
          (await control.get(`${crmPath}/tables/${tableName}`)).data,
        ),
      [control, crmPath, tableName],
    ),
  );

  return (
    <PanelSection title={`See it in ${CRM_NAMES[crmType]}`}>
      <p className="hint">
        Save the call in the app, or press +10 min below. Open a record to edit
        it.
      </p>
      <PanelSelect
        label="Table"
        values={tableNames}
        selectedValue={tableName}
        onChange={setTableName}
      />
      {rows?.length === 0 && <p className="hint">No records</p>}
      <ul>
        {rows?.map(({ id, values }) => (
          <li key={id}>
            <CrmRowEditor
              control={control}
              rowPath={`${crmPath}/rows/${id}`}
              values={values}
            />
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
