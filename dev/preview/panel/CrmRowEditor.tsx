import type { AxiosInstance } from 'axios';
import { compact, mapKeys } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { RowValues } from '../../crm/FakeCrm';
import { PanelButton } from './controls';

/** Keys, owners and timestamps, which the CRM sets. */
const SYSTEM_COLUMN_PATTERN =
  /^(Id|IsDeleted|OwnerId|Created\w+|LastModifiedDate|SystemModstamp|\w+id|_ownerid_value|modifiedon|versionnumber)$/;

interface CrmRowEditorProps {
  control: AxiosInstance;
  rowPath: string;
  values: RowValues;
}

function summarizeRow(values: RowValues): string {
  // The vendors' column names differ mostly in letter case.
  const row = mapKeys(values, (_value, name) => name.toLowerCase());
  return compact([
    row.firstname,
    row.lastname ?? row.subject ?? row.name,
    row.calldurationinseconds && `· ${row.calldurationinseconds} s`,
    row.actualdurationminutes && `· ${row.actualdurationminutes} min`,
  ]).join(' ');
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

/** Saves a column when its field loses focus. */
export function CrmRowEditor({
  control,
  rowPath,
  values,
}: CrmRowEditorProps): ReactNode {
  function renderColumn(name: string, value: RowValues[string]): ReactNode {
    const text = String(value ?? '');
    function saveText(newText: string): void {
      if (newText !== text) {
        control
          .patch(rowPath, { [name]: parseEditedValue(newText, value) })
          .catch(console.error);
      }
    }
    return (
      <label key={name + text}>
        <span className="hint">{name}</span>
        <textarea
          aria-label={name}
          rows={1}
          defaultValue={text}
          onBlur={event => saveText(event.target.value)}
        />
      </label>
    );
  }

  return (
    <details>
      <summary>{summarizeRow(values)}</summary>
      {Object.entries(values)
        .filter(([name]) => !SYSTEM_COLUMN_PATTERN.test(name))
        .map(([name, value]) => renderColumn(name, value))}
      <PanelButton
        label="Delete record"
        onClick={() => control.delete(rowPath)}
      />
    </details>
  );
}
