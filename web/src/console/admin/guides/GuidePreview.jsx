import { Box, Link, Typography } from '@mui/material';
import Markdown, { defaultUrlTransform } from 'react-markdown';

const PREVIEW_STYLE = {
  p: 2,
  borderRadius: 3,
  bgcolor: 'background.default',
  '& :is(ul, ol)': { my: 1, pl: 3 },
  '& pre': { whiteSpace: 'pre-wrap' },
};
const BODY_STYLE = { '& :is(h1, h2, h3)': { mt: 2, mb: 0.5, typography: 'h3' } };

const MARKDOWN_COMPONENTS = {
  a: ({ href, children }) => (
    <Link href={href} target="_blank" rel="noreferrer">
      {children}
    </Link>
  ),
};

function transformUrl(url) {
  return url.startsWith('tel:') ? url : defaultUrlTransform(url);
}

export function GuidePreview({ label, language, title, bodyMarkdown }) {
  return (
    <Box component="section" aria-label={label} sx={PREVIEW_STYLE}>
      <Typography variant="subtitle2" color="textSecondary" gutterBottom>
        Preview
      </Typography>
      <Typography variant="h2" component="p" lang={language}>
        {title}
      </Typography>
      <Box lang={language} sx={BODY_STYLE}>
        <Markdown
          components={MARKDOWN_COMPONENTS}
          disallowedElements={['img']}
          urlTransform={transformUrl}>
          {bodyMarkdown}
        </Markdown>
      </Box>
    </Box>
  );
}
