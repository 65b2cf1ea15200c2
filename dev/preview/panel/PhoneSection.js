import { Checkbox } from './Checkbox.js';
import { SelectField } from './SelectField.js';
import { erasePhone } from '../browserStore.js';

const LANGUAGE_LABELS = { 'en-US': 'English', 'en-CA': 'English (metric)', 'es-US': 'Español' };

export function PhoneSection({ phoneId, services: { appState, locale, network }, onRestart }) {
  function handleLanguageChange(languageTag) {
    locale.setLanguageTags([languageTag]);
    onRestart();
  }

  function handleReset() {
    erasePhone(phoneId);
    location.reload();
  }

  return (
    <section>
      <div className="controls">
        <Checkbox label="Online" isChecked={network.isOnline()} onChange={network.setOnline} />
        <Checkbox
          label="App on screen"
          isChecked={appState.isForeground()}
          onChange={appState.setForeground}
        />
      </div>
      <div className="controls">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={handleReset}>Reset phone</button>
      </div>
      <SelectField
        label="Phone language"
        value={locale.getLanguageTags()[0]}
        labelsByValue={LANGUAGE_LABELS}
        onChange={handleLanguageChange}
      />
    </section>
  );
}
