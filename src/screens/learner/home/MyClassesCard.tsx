import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { HomeCard, type MovableCardProps } from '../../../components/home/HomeCard';
import { useMemberships } from '../../../hooks/useMemberships';
import { formatList } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

const MAX_NAMED_CLASS_COUNT = 3;

export function MyClassesCard({ onLongPress }: MovableCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const { data: memberships, error } = useMemberships();
  const currentMemberships = (memberships ?? []).filter(({ classArchived }) => !classArchived);

  function describeClasses(): string {
    if (!memberships) return t(error ? 'common.loadFailed' : 'common.loading');
    if (memberships.length === 0) return t('classroom.empty.studentTitle');
    const classNames = currentMemberships.map(({ className }) => className);
    if (classNames.length === 0) return t('classroom.home.allArchived');
    if (classNames.length <= MAX_NAMED_CLASS_COUNT) return formatList(classNames, language);
    return t('classroom.home.classCount', { count: classNames.length });
  }

  function openClasses(): void {
    const onlyMembership = currentMemberships.length === 1 ? currentMemberships[0] : undefined;
    if (onlyMembership) navigation.navigate('ClassDetail', { classId: onlyMembership.classId });
    else if (memberships?.length === 0) navigation.navigate('JoinClass');
    else navigation.navigate('Tabs', { screen: 'Classes' });
  }

  return (
    <HomeCard
      icon={UsersRound}
      title={t('classroom.home.myClasses')}
      subtitle={describeClasses()}
      onPress={openClasses}
      onLongPress={onLongPress}
    />
  );
}
