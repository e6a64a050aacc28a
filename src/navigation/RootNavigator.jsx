import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import OverlayHost from '../components/molecules/Overlay/OverlayHost';
import { useTranslation } from '../i18n';
import AddOrdersScreen from '../screens/AddOrders';
import CounterViewScreen from '../screens/CounterView';
import HomeScreen from '../screens/Home';
import OrderFormScreen from '../screens/OrderForm';
import PhotoViewerScreen from '../screens/PhotoViewer';
import ReorderOrdersScreen from '../screens/ReorderOrders';
import SettingsScreen from '../screens/Settings';
import ShopDetailScreen from '../screens/ShopDetail';
import ShopFormScreen from '../screens/ShopForm';
import { useGetState } from '../store/StoreContext';
import { FORM_PRESENTATION } from '../utils/presentation';
import { useTheme } from '../utils/theme';

const Stack = createNativeStackNavigator();

/** Reopens the form that was interrupted, above the screens that lead to it. */
function getInitialState(draft) {
  if (!draft) return undefined;
  const { shopId } = draft.params;
  const detailRoutes = shopId ? [{ name: 'ShopDetail', params: { shopId } }] : [];
  return { routes: [{ name: 'Home' }, ...detailRoutes, { name: draft.routeName, params: draft.params }] };
}

function renderScreenLayout({ children }) {
  return <OverlayHost>{children}</OverlayHost>;
}

export default function RootNavigator() {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const getState = useGetState();
  const [initialState] = useState(() => getInitialState(getState().draft));
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: t('appName') }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {/* iOS 26 swipes back from anywhere by default, which would take the right swipe from the order rows. */}
        <Stack.Screen name="ShopDetail" component={ShopDetailScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="ReorderOrders" component={ReorderOrdersScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenOptions={{ presentation: FORM_PRESENTATION }}>
          <Stack.Screen name="ShopForm" component={ShopFormScreen} initialParams={{}} />
          <Stack.Screen name="AddOrders" component={AddOrdersScreen} />
          <Stack.Screen name="OrderForm" component={OrderFormScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal', animation: 'fade' }}>
          <Stack.Screen name="CounterView" component={CounterViewScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
