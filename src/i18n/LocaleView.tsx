import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import type { Language } from '../../domain/language';
import { getViewDirectionProps } from './bidi';
import { I18N } from './i18n';
import { LocaleContext, LOCALES } from './locale';

interface LocaleViewProps extends ViewProps {
  language: Language;
}

/** A view whose descendants use `language` for messages, digits and layout direction. */
export function LocaleView({ language, style, ...viewProps }: LocaleViewProps): ReactElement {
  const locale = LOCALES[language];
  const directionProps = getViewDirectionProps(locale.direction);
  return (
    <I18nextProvider i18n={I18N[language]}>
      <LocaleContext value={locale}>
        <View {...viewProps} {...directionProps} style={[directionProps.style, style]} />
      </LocaleContext>
    </I18nextProvider>
  );
}
