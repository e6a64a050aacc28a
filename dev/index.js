import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createBrowserServices } from './browserServices';

createBrowserServices(new URLSearchParams(window.location.search)).then(
  (services) =>
    registerRootComponent(function Root() {
      return <App services={services} />;
    }),
  (error) => {
    document.body.textContent = error.message;
  },
);
