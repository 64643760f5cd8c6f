import { registerRootComponent } from 'expo';
import App from './src/App';
import { createServices } from './src/services';
import { registerBackgroundSync } from './src/services/backgroundSync';

const services = createServices();

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
