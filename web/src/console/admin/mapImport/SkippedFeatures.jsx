import { Table, TableBody, TableCell, TableHead, TablePagination, TableRow } from '@mui/material';
import { useState } from 'react';

import { Section } from '../../components/layout/Section.jsx';

const PAGE_SIZE = 25;
const TABLE_STYLE = { tableLayout: 'fixed', '& th, & td': { pl: 0, pr: 1, verticalAlign: 'top' } };

export function SkippedFeatures({ features }) {
  const [pageIndex, setPageIndex] = useState(0);
  const pageFeatures = features.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);

  return (
    <Section title="Skipped">
      <Table size="small" sx={TABLE_STYLE}>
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
      {features.length > PAGE_SIZE && (
        <TablePagination
          component="div"
          count={features.length}
          page={pageIndex}
          rowsPerPage={PAGE_SIZE}
          rowsPerPageOptions={[]}
          onPageChange={(_, nextPageIndex) => setPageIndex(nextPageIndex)}
        />
      )}
    </Section>
  );
}
