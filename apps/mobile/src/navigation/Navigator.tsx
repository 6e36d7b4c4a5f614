import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer, type ParamListBase, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '@msd/state';
import { SIDE_LIST_WIDTH, useColors, useNavigationTheme } from '@msd/ui';

import { NoAccess, Page } from '../frame';

import { currentTrail, startsTrail } from './history';
import { linkingFor, sectionOf, STACK_ROUTE } from './linking';
import { ScreenBoundary } from './ScreenBoundary';
import { isOpenTo, SectionsContext } from './section';
import { SECTIONS } from './sections';
import { SideList } from './SideList';
import { useHasSideList } from './useHasSideList';

const Drawer = createDrawerNavigator<ParamListBase>();
const Stack = createNativeStackNavigator<ParamListBase>();

const LINKING = linkingFor(SECTIONS);
const SCREENS = SECTIONS.flatMap(({ screens }) => Object.entries(screens));
const PHONE_DRAWER_WIDTH = 296;

const titleOf = (routeName: string | undefined): string => sectionOf(SECTIONS, routeName)?.title ?? '';

/** Earlier trails stay in the history but are not drawn, so that a long day's use costs no memory. */
function OnTrail({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isLeftBehind = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === routeKey);
    return index >= 0 && index < routes.length - currentTrail(routes).length;
  });
  return isLeftBehind ? null : children;
}

function ForRole({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const section = sectionOf(SECTIONS, routeName);
  const role = useSession()?.role;
  if (!section || isOpenTo(section, role)) return children;
  return (
    <Page title={section.title}>
      <NoAccess />
    </Page>
  );
}

function Screens(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(startsTrail(route) && { animation: 'none', gestureEnabled: false }),
      })}
      screenLayout={({ route, children }) => (
        <OnTrail routeKey={route.key}>
          <ScreenBoundary title={titleOf(route.name)}>
            <ForRole routeName={route.name}>{children}</ForRole>
          </ScreenBoundary>
        </OnTrail>
      )}
    >
      {SCREENS.map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function Navigator(): ReactElement {
  const colors = useColors();
  const hasSideList = useHasSideList();
  const { left } = useSafeAreaInsets();
  return (
    <SectionsContext value={SECTIONS}>
      <NavigationContainer
        theme={useNavigationTheme()}
        linking={LINKING}
        documentTitle={{ formatter: (_options, route) => `${titleOf(route?.name)} · Metal Sales` }}
      >
        <Drawer.Navigator
          drawerContent={(props) => <SideList {...props} />}
          screenOptions={{
            headerShown: false,
            drawerType: hasSideList ? 'permanent' : 'front',
            overlayColor: colors.scrim,
            // The edge swipe belongs to Back.
            swipeEdgeWidth: 0,
            drawerStyle: { width: left + (hasSideList ? SIDE_LIST_WIDTH : PHONE_DRAWER_WIDTH) },
          }}
        >
          <Drawer.Screen name={STACK_ROUTE} component={Screens} />
        </Drawer.Navigator>
      </NavigationContainer>
    </SectionsContext>
  );
}
