import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { useDependencies } from '../hooks/useDependencies';
import { ActivityFeedScreen } from '../screens/activities/ActivityFeedScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ContactListScreen } from '../screens/contacts/ContactListScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import type { IconName } from '../types/IconName';
import type { ScreenProps, TabRoutes } from '../types/navigation';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={24}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}

export function HomeTabs({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { notifications } = useDependencies();
  const { colors, tones } = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      notifications.subscribeToPresses(activityId => {
        if (activityId) {
          navigation.navigate('PostCall', { activityId });
        } else {
          navigation.popTo('Home', { screen: 'Activity' });
        }
      }),
    [navigation, notifications],
  );

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: tones.primary.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.tab,
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xxs,
        },
      }}
    >
      <Tabs.Screen
        name="Activity"
        component={ActivityFeedScreen}
        options={buildTabOptions('time', 'time-outline')}
      />
      <Tabs.Screen
        name="Contacts"
        component={ContactListScreen}
        options={buildTabOptions('people', 'people-outline')}
      />
      <Tabs.Screen
        name="Tasks"
        component={TasksScreen}
        options={buildTabOptions('checkbox', 'checkbox-outline')}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={buildTabOptions('calendar-clear', 'calendar-clear-outline')}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={buildTabOptions(
          'ellipsis-horizontal-circle',
          'ellipsis-horizontal-circle-outline',
        )}
      />
    </Tabs.Navigator>
  );
}
