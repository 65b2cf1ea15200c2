import { mdiFileDocumentEditOutline } from '@mdi/js';

import { TemplateDialog } from './TemplateDialog.jsx';
import { TEMPLATES_PATH, useTemplates } from './useTemplates.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { FOLLOW_UPS, SEVERITIES } from '../alertLabels.js';

function TemplateRow({ template, onEdit }) {
  const { id, name, kind, severity, title, translations } = template;
  const { label, icon, tone } = kind === 'allClear' ? FOLLOW_UPS.allClear : SEVERITIES[severity];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={name}
      subtitle={`${label} · ${title} · ${translations.es ? 'English and Spanish' : 'English only'}`}
      onClick={onEdit}
      actions={
        <DeleteButton name={name} listPath={TEMPLATES_PATH} id={id}>
          Alerts that were sent from this template do not change.
        </DeleteButton>
      }
    />
  );
}

export function TemplatesPage() {
  const query = useTemplates();
  const [dialog, openDialog] = useDialog();

  return (
    <>
      <Introduction
        action={
          <AddButton variant="outlined" onClick={() => openDialog(TemplateDialog)}>
            New template
          </AddButton>
        }>
        Write the words before you need them. Editing a template sends nothing.
      </Introduction>
      <QueryResult
        query={query}
        empty={
          <EmptyState
            icon={mdiFileDocumentEditOutline}
            title="No templates"
            description="Add one for each emergency that you plan for."
          />
        }>
        {(templates) => (
          <RowList label="Templates">
            {templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                onEdit={() => openDialog(TemplateDialog, { template })}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </>
  );
}
