import { createContext, Fragment, useState } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

export const SetOverlaysContext = createContext(null);

/**
 * Renders a screen, and above it the Overlay elements declared anywhere inside. Native modals are avoided because iOS
 * cannot present the camera, a share sheet or a form while one is still closing.
 */
export default function OverlayHost({ children }) {
  const styles = useStyles();
  const [overlays, setOverlays] = useState([]);
  return (
    <SetOverlaysContext value={setOverlays}>
      <View style={styles.host}>
        <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.screen}>
          {children}
        </View>
        {overlays.map(({ id, element }) => (
          <Fragment key={id}>{element}</Fragment>
        ))}
      </View>
    </SetOverlaysContext>
  );
}
