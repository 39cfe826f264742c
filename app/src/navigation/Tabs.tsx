import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { layout, space, themedStyles } from '../constants/theme';
import { HistoryScreen, LibraryScreen, SettingsScreen } from '../screens';
import type { TabParams } from './routes';
import { sceneLayout } from './scene';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = {
  Library: 'libraryBig',
  History: 'history',
  Settings: 'settings',
};

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View role="tablist" style={layout.row}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const color = active ? 'accent' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={[layout.fill, layout.centre, styles.tab]}
            >
              <Icon name={ICONS[name as keyof TabParams]} size={24} color={color} />
              <Text
                variant="small"
                color={color}
                weight={active ? '600' : '500'}
                maxFontSizeMultiplier={1.3}
              >
                {descriptors[key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={sceneLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: t('library.title') }}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('history.title') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title') }}
      />
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.plainPage,
    boxShadow: shadows.tabBar,
  },
  tab: { gap: 2, paddingTop: space.sm },
}));
