import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {UiProvider} from '../../Components/UiProvider';
import {createTranslator} from '../../Locales/translator';

const metrics = {
  frame: {x: 0, y: 0, width: 360, height: 740},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};

export function renderUi(element) {
  return render(
    <I18nextProvider i18n={createTranslator('en')}>
      <SafeAreaProvider initialMetrics={metrics}>
        <UiProvider>{element}</UiProvider>
      </SafeAreaProvider>
    </I18nextProvider>,
  );
}
