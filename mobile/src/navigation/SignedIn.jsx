import { useState } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Linking } from 'react-native';
import { appLink, URL_SCHEME } from '#rules/links.js';
import { useSettleCreations } from '../api/creations';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Header } from '../components/Header';
import { useChatUpkeep } from '../features/chat/useChatUpkeep';
import { useLocalReminders } from '../features/matches/useLocalReminders';
import { Arrivals } from '../features/notices/components/Arrivals';
import { groundCreation } from '../features/owner/groundCreation';
import { matchCreation } from '../features/scheduling/queries';
import { teamCreation } from '../features/teams/teamCreation';
import { tournamentCreation } from '../features/tournaments/queries';
import { i18n } from '../i18n/i18n';
import { colors } from '../theme/tokens';
import { routes } from './routes';
import { TabBar } from './TabBar';
import { getWaitingLink, LINK_ROOT } from './waitingLink';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const CREATIONS = [teamCreation, matchCreation, groundCreation, tournamentCreation];

const tabRoutes = routes.filter((route) => route.tab);
const detailRoutes = routes.filter((route) => !route.tab);

const pathsOf = (some) => Object.fromEntries(some.map(({ name, path }) => [name, path]));
const linking = {
  prefixes: [`${URL_SCHEME}://`],
  // These two are the phone's. In a browser, React Navigation reads the address bar.
  getInitialURL: async () => appLink(await getWaitingLink()),
  subscribe(open) {
    const links = Linking.addEventListener('url', ({ url }) => open(appLink(url)));
    return () => links.remove();
  },
  config: {
    path: LINK_ROOT,
    // Puts the tabs beneath a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(detailRoutes) },
  },
};

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};
const documentTitle = {
  formatter: (options) => i18n.t('common.pageTitle', { title: options?.title ?? '' }),
};

const screensOf = (Navigator, some) =>
  some.map(({ name, component, title, tab }) => (
    <Navigator.Screen
      key={name}
      name={name}
      component={component}
      options={{ title: i18n.t(title), tab }}
      layout={({ children }) => (
        <ErrorBoundary header={<Header back={!tab} title={i18n.t(title)} />}>
          {children}
        </ErrorBoundary>
      )}
    />
  ));

function TabScreens() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {screensOf(Tabs, tabRoutes)}
    </Tabs.Navigator>
  );
}

export function SignedIn() {
  const [ready, setReady] = useState(false);
  useLocalReminders();
  useChatUpkeep();
  useSettleCreations(CREATIONS);
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        {screensOf(Stack, detailRoutes)}
      </Stack.Navigator>
      {ready && <Arrivals />}
    </NavigationContainer>
  );
}
