import Button from '../../components/atoms/Button/Button';
import EmptyState from '../../components/molecules/EmptyState/EmptyState';
import Header from '../../components/molecules/Header/Header';
import OverlayHost from '../../components/molecules/Overlay/OverlayHost';
import { useTranslation } from '../../i18n';

/** The error boundary's fallback. Retry remounts the screens; the store, with any unsaved change, is kept. */
export default function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <OverlayHost>
      <Header title={t('appName')} />
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t('errors.unexpected.title')}
        message={t('errors.unexpected.message')}
      >
        <Button isStandalone icon="refresh" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </OverlayHost>
  );
}
