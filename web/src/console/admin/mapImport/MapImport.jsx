import { Alert, Button, Card, MenuItem, TextField } from '@mui/material';

import { ClearLayerDialog } from './ClearLayerDialog.jsx';
import { ColumnSelects } from './ColumnSelects.jsx';
import { FilePicker } from './FilePicker.jsx';
import { ImportRefusal } from './ImportRefusal.jsx';
import { ImportSummary } from './ImportSummary.jsx';
import { PreviewLayer } from './PreviewLayer.jsx';
import { SkippedFeatures } from './SkippedFeatures.jsx';
import { MAP_LAYERS } from './mapLayers.js';
import { useMapImport } from './useMapImport.js';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Columns } from '../../components/layout/Columns.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { LoadingState } from '../../components/status/LoadingState.jsx';
import { LiveCampusMap } from '../components/LiveCampusMap.jsx';

export function MapImport({ campus }) {
  const mapImport = useMapImport(campus.id);
  const { choices, columns, preview } = mapImport;
  const [dialog, openDialog] = useDialog();

  return (
    <>
      <Introduction
        action={
          <Button variant="outlined" onClick={() => openDialog(ClearLayerDialog, { campus })}>
            Clear a layer
          </Button>
        }>
        Draw the map from your facilities office’s files. Nothing is saved until you confirm.
      </Introduction>
      <Columns firstWidth="420px">
        <Section title="Import a file">
          <TextField
            select
            label="The file contains"
            value={choices.layer}
            onChange={(event) => mapImport.changeLayer(event.target.value)}>
            {Object.entries(MAP_LAYERS).map(([layer, { label }]) => (
              <MenuItem key={layer} value={layer}>
                {label}
              </MenuItem>
            ))}
          </TextField>
          <FilePicker file={choices.file} onChange={mapImport.changeFile} />
          {columns && <ColumnSelects columns={columns} onChange={mapImport.changeColumns} />}
          {preview.isPending && <LoadingState />}
          {preview.isError && <ImportRefusal campus={campus} mapImport={mapImport} />}
          {preview.isSuccess && <ImportSummary campus={campus} mapImport={mapImport} />}
          {choices.file && !choices.layer && (
            <Alert severity="info">Choose what the file contains to see its preview.</Alert>
          )}
        </Section>
        <Card sx={{ height: { xs: 320, lg: 'auto' }, minHeight: { lg: 480 } }}>
          <LiveCampusMap campus={campus} label="Import preview">
            {preview.isSuccess && (
              <PreviewLayer key={preview.submittedAt} features={preview.data.features} />
            )}
          </LiveCampusMap>
        </Card>
      </Columns>
      {preview.data?.skippedFeatures.length > 0 && (
        <SkippedFeatures features={preview.data.skippedFeatures} />
      )}
      {dialog}
    </>
  );
}
