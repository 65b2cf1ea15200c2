import { SvgIcon } from '@mui/material';

/** Draws `path`, an icon of @mdi/js. */
export function Icon({ path, ...svgIconProps }) {
  return (
    <SvgIcon {...svgIconProps}>
      <path d={path} />
    </SvgIcon>
  );
}
