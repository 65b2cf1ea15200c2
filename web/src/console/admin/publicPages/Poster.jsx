import { mdiBellRing, mdiMessageAlert, mdiWalk } from '@mdi/js';
import { Box } from '@mui/material';
import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { QRCodeSVG } from 'qrcode.react';

import iconUrl from '../../../../../assets/icon.svg';
import { Icon } from '../../../ui/Icon.jsx';

const APP_HEADLINE = { en: 'Get the campus safety app', es: 'Descarga la app de seguridad' };
const STATUS_HEADLINE = { en: 'Check for campus alerts', es: 'Consulta las alertas del campus' };
const APP_FEATURES = [
  { icon: mdiBellRing, en: 'Get alerts', es: 'Recibe alertas' },
  { icon: mdiMessageAlert, en: 'Ask for help', es: 'Pide ayuda' },
  { icon: mdiWalk, en: 'Share a walk', es: 'Comparte un recorrido' },
];

// Sizes are in percent of the poster's width, so that the preview and the print are the same.
const SHEET_STYLE = {
  display: 'flex',
  flexDirection: 'column',
  justifyContent: 'space-between',
  gap: '2cqw',
  // Fits inside the margins of both Letter and A4 paper.
  aspectRatio: '4 / 5',
  overflow: 'clip',
  border: `0.3cqw solid ${BRAND_COLORS.navy}`,
  borderRadius: '3cqw',
  bgcolor: BRAND_COLORS.white,
  color: BRAND_COLORS.ink,
  fontSize: '2.8cqw',
  lineHeight: 1.2,
  textAlign: 'center',
  overflowWrap: 'anywhere',
  printColorAdjust: 'exact',
  '& p': { m: 0 },
};

function Headline({ districtName, headline }) {
  return (
    <Box sx={{ p: '3cqw 4cqw 4cqw', bgcolor: BRAND_COLORS.navy, color: BRAND_COLORS.white }}>
      <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'center', mb: '1cqw' }}>
        <Box component="img" src={iconUrl} alt="" sx={{ width: '9cqw' }} />
        <Box sx={{ fontSize: '3.4cqw', fontWeight: 600 }}>{districtName}</Box>
      </Box>
      <Box sx={{ fontSize: '6.8cqw', fontWeight: 700 }}>{headline.en}</Box>
      <Box lang="es" sx={{ color: BRAND_COLORS.gold, fontSize: '4.8cqw', fontWeight: 600 }}>
        {headline.es}
      </Box>
    </Box>
  );
}

function AppFeatures() {
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(3, 1fr)', px: '2cqw' }}>
      {APP_FEATURES.map(({ icon, en, es }) => (
        <div key={en}>
          <Icon path={icon} size="2.2em" />
          <Box sx={{ fontSize: '3.2cqw', fontWeight: 700 }}>{en}</Box>
          <Box lang="es" sx={{ fontSize: '2.6cqw' }}>
            {es}
          </Box>
        </div>
      ))}
    </Box>
  );
}

/** The QR code opens the status page, which offers the app for either kind of phone. */
export function Poster({ district }) {
  const { name, publicUrl, publicEmergencyNumber } = district;
  const hasApp = Boolean(district.appStoreUrl ?? district.playStoreUrl);

  return (
    <Box
      role="figure"
      aria-label="Poster"
      className="print-colors"
      sx={{ containerType: 'inline-size' }}>
      <Box sx={SHEET_STYLE}>
        <Headline districtName={name} headline={hasApp ? APP_HEADLINE : STATUS_HEADLINE} />
        <div>
          <Box
            component={QRCodeSVG}
            value={`${publicUrl}/`}
            title={`QR code for ${publicUrl}/`}
            level="M"
            marginSize={2}
            sx={{ display: 'block', width: hasApp ? '52cqw' : '64cqw', height: 'auto', mx: 'auto' }}
          />
          <Box sx={{ mt: '2cqw', fontSize: '4cqw', fontWeight: 700 }}>
            {new URL(publicUrl).host}
          </Box>
        </div>
        {hasApp && <AppFeatures />}
        <Box sx={{ p: '2.5cqw', bgcolor: BRAND_COLORS.gold }}>
          {publicEmergencyNumber && (
            <>
              <p>
                In an emergency, call · <span lang="es">En una emergencia, llama al</span>
              </p>
              <Box sx={{ fontSize: '5.5cqw', fontWeight: 700 }}>{publicEmergencyNumber}</Box>
            </>
          )}
        </Box>
      </Box>
    </Box>
  );
}
