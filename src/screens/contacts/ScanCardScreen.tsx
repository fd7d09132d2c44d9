import { useEffect, useState, type ReactNode } from 'react';
import { CardScanner } from '../../components/cardScans/CardScanner';
import { PERMISSION_DESCRIPTIONS } from '../../components/permissions/permissionDescriptions';
import { Button } from '../../components/ui/Button';
import { EmptyState, ErrorState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../types/navigation';
import { ensurePermission } from '../../usecases/permissions/ensurePermission';
import { requestPermission } from '../../usecases/permissions/requestPermission';

export function ScanCardScreen({
  navigation,
}: ScreenProps<'ScanCard'>): ReactNode {
  const dependencies = useDependencies();
  const permission = usePermission('camera');
  const request = useAction(() => requestPermission(dependencies, 'camera'));
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    ensurePermission(dependencies, 'camera').catch(dependencies.reportError);
  }, [dependencies]);

  function handleCameraError(error: Error): void {
    dependencies.reportError(error);
    setHasCameraFailed(true);
  }

  function renderPlaceholder(): ReactNode {
    if (hasCameraFailed) {
      return (
        <ErrorState
          message="The camera stopped. Another app may be using it."
          onRetry={() => setHasCameraFailed(false)}
        />
      );
    }
    if (permission === 'unavailable') {
      return (
        <EmptyState
          icon="camera-outline"
          message="This phone has no camera that Afterdial can use."
        />
      );
    }
    return (
      <EmptyState
        icon="camera-outline"
        message={PERMISSION_DESCRIPTIONS.camera.offMessage}
        action={{
          label: permission === 'blocked' ? 'Open settings' : 'Allow camera',
          onPress: request.run,
        }}
      />
    );
  }

  if (permission === 'granted' && !hasCameraFailed) {
    return <CardScanner onCameraError={handleCameraError} />;
  }
  return (
    <PushedScreen
      title="Scan card"
      isModal
      footer={
        <Button
          label="Type details"
          variant="outlined"
          onPress={() => navigation.replace('NewLead', {})}
        />
      }
    >
      {renderPlaceholder()}
    </PushedScreen>
  );
}
