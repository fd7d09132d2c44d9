import { useCallback, useState, type ReactNode } from 'react';
import { crmRowsSchema } from '../../backend/control.schema';
import type { RowValues } from '../../crm/FakeCrm';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection, PanelSelect } from './controls';
import { usePolledValue } from './usePolledValue';

const SUMMARY_COLUMN_PATTERN =
  /^(subject|(first|last)?name|calldurationinseconds|actualdurationminutes)$/i;

function summarizeRow(values: RowValues): string {
  return Object.entries(values)
    .filter(
      ([name, value]) => SUMMARY_COLUMN_PATTERN.test(name) && value !== null,
    )
    .map(([name, value]) =>
      typeof value === 'number' ? `(${name} ${value})` : value,
    )
    .join(' ');
}

/** Converts edited text to the type of the value that it replaces. */
function parseEditedValue(
  text: string,
  oldValue: RowValues[string],
): RowValues[string] {
  if (typeof oldValue === 'number') {
    return Number(text);
  }
  return typeof oldValue === 'boolean' ? text === 'true' : text || null;
}

export function CrmSection({
  control,
  getControlStatus,
}: PreviewEnvironment): ReactNode {
  const tableNamesByCrmType =
    usePolledValue(getControlStatus)?.tableNamesByCrmType ?? {};
  const [{ crmType, tableName }, setSelection] = useState({
    crmType: 'sfCloud',
    tableName: 'Task',
  });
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

  function renderColumn(
    id: string,
    name: string,
    value: RowValues[string],
  ): ReactNode {
    const text = String(value ?? '');
    function saveText(newText: string): void {
      if (newText !== text) {
        control
          .patch(`${crmPath}/rows/${id}`, {
            [name]: parseEditedValue(newText, value),
          })
          .catch(console.error);
      }
    }
    return (
      <label key={name + text}>
        {name}
        <textarea
          aria-label={name}
          rows={text.length > 30 ? 3 : 1}
          defaultValue={text}
          onBlur={event => saveText(event.target.value)}
        />
      </label>
    );
  }

  return (
    <PanelSection title="Fake CRM">
      <div className="controls">
        <PanelSelect
          label="CRM"
          values={Object.keys(tableNamesByCrmType)}
          selectedValue={crmType}
          onChange={type =>
            setSelection({
              crmType: type,
              tableName: tableNamesByCrmType[type]?.[0] ?? '',
            })
          }
        />
        <PanelSelect
          label="Table"
          values={tableNamesByCrmType[crmType] ?? []}
          selectedValue={tableName}
          onChange={name => setSelection({ crmType, tableName: name })}
        />
        <PanelButton
          label="Revoke access"
          onClick={() => control.post(`${crmPath}/revoke`, {})}
        />
      </div>
      {rows?.length === 0 && <p>No records.</p>}
      <ul>
        {rows?.map(({ id, values }) => (
          <li key={id}>
            <details>
              <summary>{summarizeRow(values)}</summary>
              {Object.entries(values).map(([name, value]) =>
                renderColumn(id, name, value),
              )}
              <PanelButton
                label="Delete record"
                onClick={() => control.delete(`${crmPath}/rows/${id}`)}
              />
            </details>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
