import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Language } from '../../domain/language';
import { getViewDirectionProps } from './bidi';
import { LocaleContext, LOCALES } from './locale';

interface LocaleViewProps extends ViewProps {
  language: Language;
}

/** A view whose descendants use `language` for messages, digits and layout direction. */
export function LocaleView({ language, style, ...viewProps }: LocaleViewProps): ReactElement {
  const locale = LOCALES[language];
  const directionProps = getViewDirectionProps(locale.direction);
  return (
    <LocaleContext value={locale}>
      <View {...viewProps} {...directionProps} style={[directionProps.style, style]} />
    </LocaleContext>
  );
}
