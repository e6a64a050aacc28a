import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createDeviceServices } from './src/adapters/deviceServices';
import App from './src/App';

// App hides the splash screen once the fonts and the notebook have loaded.
SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
