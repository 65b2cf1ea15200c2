import {
  Alert,
  AlertTitle,
  Button,
  Card,
  MenuItem,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TablePagination,
  TableRow,
  TextField,
  Typography,
} from '@mui/material';
import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { formatCount } from '@quadlight/common/text.js';
import { circleMarker, geoJSON } from 'leaflet';
import { useState } from 'react';
import { Link, useNavigate } from 'react-router';
import * as z from 'zod';

import { ColumnSelects } from './ColumnSelects.jsx';
import { FilePicker } from './FilePicker.jsx';
import { RowFilter } from './RowFilter.jsx';
import { useMapImport } from './useMapImport.js';
import { FitToContent } from '../../../ui/map/FitToContent.jsx';
import { bindTextTooltip } from '../../../ui/map/bindTextTooltip.js';
import { useLayer } from '../../../ui/map/mapContext.js';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { Columns } from '../../components/layout/Columns.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { LoadingState } from '../../components/status/LoadingState.jsx';
import { useToast } from '../../components/status/Toast.jsx';
import { LiveCampusMap } from '../components/LiveCampusMap.jsx';

const MAP_LAYERS = {
  building: { label: 'Buildings', noun: 'building' },
  emergencyPhone: { label: 'Emergency phones', noun: 'emergency phone' },
  aed: { label: 'AEDs', noun: 'AED' },
  policeOffice: { label: 'Police offices', noun: 'police office' },
  path: { label: 'Footpaths', noun: 'footpath' },
  road: { label: 'Roads', noun: 'road' },
  lawn: { label: 'Lawns', noun: 'lawn' },
};

const clearLayerSchema = z.object({ layer: z.enum(Object.keys(MAP_LAYERS)) });

// Unlike other API errors, these have a message that is written for the admin.
const FILE_ERROR_CODES = [
  'unreadable_file',
  'missing_columns',
  'unknown_column',
  'swapped_axes',
  'projected_coordinates',
  'no_nearby_features',
  'no_features',
  'too_many_features',
  'unsupported_file',
];

const SAMPLE_NAME_COUNT = 3;

const SKIPPED_PAGE_SIZE = 25;
const SKIPPED_TABLE_STYLE = {
  tableLayout: 'fixed',
  '& th, & td': { pl: 0, pr: 1, verticalAlign: 'top' },
};

const FEATURE_STYLE = {
  color: BRAND_COLORS.blue,
  weight: 2,
  fillColor: BRAND_COLORS.gold,
  fillOpacity: 0.8,
};

function ClearLayerDialog({ campus, onClose }) {
  const clearMutation = useApiMutation(
    ({ layer }) =>
      sendRequest(`/staff/campuses/${campus.id}/map-layers/${layer}`, { method: 'DELETE' }),
    { refreshPaths: ['/mappoints'], successMessage: 'Layer cleared' }
  );

  return (
    <FormDialog
      title="Clear a layer"
      schema={clearLayerSchema}
      defaultValues={{ layer: '' }}
      submitLabel="Clear layer"
      submitColor="error"
      onSubmit={clearMutation.mutateAsync}
      onClose={onClose}>
      <Typography>
        This deletes everything of one kind from {campus.name}, including points added by hand. Use
        it before you import a corrected file.
      </Typography>
      <FormTextField name="layer" label="Layer" options={listOptions(MAP_LAYERS)} />
    </FormDialog>
  );
}

function ImportError({ campus, mapImport }) {
  const {
    previewMutation: { error },
    columns,
    changeColumns,
    retryPreview,
  } = mapImport;
  const { lat, lng } = columns?.used ?? {};

  if (error.status === 413 && error.code !== 'too_many_features') {
    return (
      <Alert severity="error">This file is too large. Split it into files of under 20 MB.</Alert>
    );
  }
  if (!FILE_ERROR_CODES.includes(error.code)) {
    return <ErrorAlert error={error} onRetry={retryPreview} />;
  }
  return (
    <>
      <Alert severity="error">{error.message}</Alert>
      {error.code === 'swapped_axes' && lat && (
        <Button variant="contained" onClick={() => changeColumns({ lat: lng, lng: lat })}>
          Swap the two columns
        </Button>
      )}
      {error.code === 'no_nearby_features' && (
        <Button variant="outlined" component={Link} to={`/campuses/${campus.id}/details`}>
          Check the campus’s coordinates
        </Button>
      )}
    </>
  );
}

function describeNames(features) {
  const names = [...new Set(features.map(({ name }) => name).filter(Boolean))];
  const sampleText = names.slice(0, SAMPLE_NAME_COUNT).join(' · ');
  return names.length > SAMPLE_NAME_COUNT ? `${sampleText} and more` : sampleText;
}

function ImportSummary({ campus, mapImport: { choices, previewMutation, importMutation } }) {
  const navigate = useNavigate();
  const showToast = useToast();
  const { importedCount, features, skippedFeatures } = previewMutation.data;
  const { noun } = MAP_LAYERS[choices.layer];
  const countText = formatCount(importedCount, noun);

  function showImportedMap(result) {
    showToast(`Imported ${formatCount(result.importedCount, noun)}`);
    navigate(`/campuses/${campus.id}/map`);
  }

  return (
    <>
      <Alert severity={importedCount > 0 ? 'success' : 'info'}>
        <AlertTitle>{importedCount > 0 ? `${countText} to add` : 'Nothing new to add'}</AlertTitle>
        {describeNames(features)}
        {skippedFeatures.length > 0 && (
          <div>{skippedFeatures.length.toLocaleString('en')} skipped, listed below.</div>
        )}
      </Alert>
      <ErrorAlert error={importMutation.error} />
      {importedCount > 0 && (
        <Button
          variant="contained"
          loading={importMutation.isPending}
          onClick={() => importMutation.mutate(undefined, { onSuccess: showImportedMap })}>
          Import {countText}
        </Button>
      )}
    </>
  );
}

function SkippedFeatures({ features }) {
  const [pageIndex, setPageIndex] = useState(0);
  const pageFeatures = features.slice(
    pageIndex * SKIPPED_PAGE_SIZE,
    (pageIndex + 1) * SKIPPED_PAGE_SIZE
  );

  return (
    <Section title="Skipped">
      <Table size="small" sx={SKIPPED_TABLE_STYLE}>
        <TableHead>
          <TableRow>
            <TableCell width={56}>{features[0].rowNumber ? 'Row' : 'Item'}</TableCell>
            <TableCell>Name</TableCell>
            <TableCell>Reason</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {pageFeatures.map(({ index, rowNumber, name, reason }) => (
            <TableRow key={index}>
              <TableCell>{rowNumber ?? index + 1}</TableCell>
              <TableCell>{name ?? <em>No name</em>}</TableCell>
              <TableCell>{reason}</TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
      {features.length > SKIPPED_PAGE_SIZE && (
        <TablePagination
          component="div"
          count={features.length}
          page={pageIndex}
          rowsPerPage={SKIPPED_PAGE_SIZE}
          rowsPerPageOptions={[]}
          onPageChange={(_, nextPageIndex) => setPageIndex(nextPageIndex)}
        />
      )}
    </Section>
  );
}

function toGeoJsonFeature({ name, geometry }) {
  return { type: 'Feature', geometry, properties: { name } };
}

function createFeatureLayer(features) {
  return geoJSON(features.map(toGeoJsonFeature), {
    style: FEATURE_STYLE,
    pointToLayer: (_, position) => circleMarker(position, { radius: 6 }),
    onEachFeature: ({ properties: { name } }, layer) => name && bindTextTooltip(layer, name),
  });
}

/** Draws the `features` of a dry run once, at mount. Change its `key` to draw other features. */
function PreviewLayer({ features }) {
  useLayer(() => createFeatureLayer(features));
  return <FitToContent positions={features} />;
}

export function MapImport({ campus }) {
  const mapImport = useMapImport(campus.id);
  const { choices, columns, filter, previewMutation } = mapImport;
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
          {filter?.available.length > 0 && (
            <RowFilter filter={filter} onChange={mapImport.changeFilter} />
          )}
          {columns && <ColumnSelects columns={columns} onChange={mapImport.changeColumns} />}
          {previewMutation.isPending && <LoadingState />}
          {previewMutation.isError && <ImportError campus={campus} mapImport={mapImport} />}
          {previewMutation.isSuccess && <ImportSummary campus={campus} mapImport={mapImport} />}
          {choices.file && !choices.layer && (
            <Alert severity="info">Choose what the file contains to see its preview.</Alert>
          )}
        </Section>
        <Card sx={{ height: { xs: 320, lg: 'auto' }, minHeight: { lg: 480 } }}>
          <LiveCampusMap campus={campus} label="Import preview">
            {previewMutation.isSuccess && (
              <PreviewLayer
                key={previewMutation.submittedAt}
                features={previewMutation.data.features}
              />
            )}
          </LiveCampusMap>
        </Card>
      </Columns>
      {previewMutation.data?.skippedFeatures.length > 0 && (
        <SkippedFeatures features={previewMutation.data.skippedFeatures} />
      )}
      {dialog}
    </>
  );
}
