import type { Services } from '@/src/services/services';
import { SessionRepository } from '@/src/storage/session-repository';

/** The first argument of every workflow. One instance exists per launch, so that writes share one queue. */
export interface WorkflowContext extends Services {
  repository: SessionRepository;
}

export function createWorkflowContext(services: Services): WorkflowContext {
  return { ...services, repository: new SessionRepository(services.keyValueStorage, services.fileStorage) };
}
