import { useStore } from 'jotai';
import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { policeContactAtom, publicEmergencyContactAtom } from '../../state/calls/selectors.js';
import { getServices } from '../../state/core/services.js';
import { ContactRow } from '../Emergency/ContactRow.js';
import { useServices } from '../hooks/useServices.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

function listContacts(store, t) {
  try {
    return [...new Set([store.get(policeContactAtom), store.get(publicEmergencyContactAtom)])];
  } catch {
    // The stored contacts may be what caused the error.
    const phone = getServices(store).config.publicEmergencyNumber;
    return [{ kind: 'emergency', name: t('emergency.publicName'), phone }];
  }
}

/** Replaces the app after a render error. It dials directly, without the navigator or any sheet. */
function ErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const store = useStore();
  const { crashReporter, dialer, splash } = useServices();

  useEffect(() => {
    splash.hideSplash();
    crashReporter.reportError(error);
  }, [crashReporter, error, splash]);

  return (
    <Screen header={null}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('errorScreen.title')}
        message={t('errorScreen.message')}
      />
      {listContacts(store, t).map((contact) => (
        <ContactRow
          key={contact.phone}
          contact={contact}
          onPress={() => dialer.dialNumber(contact.phone)}
        />
      ))}
      <Button variant="outlined" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </Screen>
  );
}

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error) {
      return <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
    }
    return this.props.children;
  }
}
