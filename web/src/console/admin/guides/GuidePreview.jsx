import { Box, Typography } from '@mui/material';
import MarkdownIt from 'markdown-it';

const PREVIEW_STYLE = { p: 2, borderRadius: 3, bgcolor: 'background.default' };
const BODY_STYLE = {
  '& :is(h1, h2, h3)': { mt: 2, mb: 0.5, typography: 'h3' },
  '& :is(ul, ol)': { my: 1, pl: 3 },
  '& a': { color: 'info.main' },
  '& pre': { whiteSpace: 'pre-wrap' },
  '& blockquote': { mx: 0, pl: 1.5, borderLeft: 4, borderColor: 'secondary.main' },
  '& table': { width: '100%', tableLayout: 'fixed', borderCollapse: 'collapse' },
  // The phone ignores a column's alignment, which markdown-it sets inline.
  '& :is(th, td)': { p: 0.75, border: 1, borderColor: 'divider', textAlign: 'left !important' },
};

// The parser of src/components/ui/Markdown.js. It escapes HTML and makes no link of a script URL.
const parser = new MarkdownIt();
parser.renderer.rules.image = () => '';
parser.renderer.rules.link_open = (tokens, index, options, environment, renderer) => {
  tokens[index].attrSet('target', '_blank');
  return renderer.renderToken(tokens, index, options);
};

export function GuidePreview({ label, language, title, bodyMarkdown }) {
  return (
    <Box component="section" aria-label={label} sx={PREVIEW_STYLE}>
      <Typography variant="subtitle2" color="textSecondary" gutterBottom>
        Preview
      </Typography>
      <Typography variant="h2" component="p" lang={language}>
        {title}
      </Typography>
      <Box
        lang={language}
        sx={BODY_STYLE}
        dangerouslySetInnerHTML={{ __html: parser.render(bodyMarkdown) }}
      />
    </Box>
  );
}
