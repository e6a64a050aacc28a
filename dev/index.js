import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createBrowserServices } from './browserServices';
import { emulateFontScale } from './emulateFontScale';

const urlParams = new URLSearchParams(window.location.search);
if (urlParams.has('fontScale')) emulateFontScale(Number(urlParams.get('fontScale')));

createBrowserServices(urlParams).then(
  (services) =>
    registerRootComponent(function Root() {
      return <App services={services} />;
    }),
  (error) => {
    document.body.textContent = error.message;
  },
);
