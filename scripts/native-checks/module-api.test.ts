import { parseContractApi } from './contract-api';
import { findApiViolations } from './module-api';
import { parseNativeApi } from './native-api';

const CONTRACT = `
interface ClipModule {
  /** Never rejects with 'ERR_IN_COMMENT'. */
  trimClip(uri: string, startMs: number): Promise<ClipInfo>;
  clearCache(): Promise<void>;
  addListener(
    eventName: 'onProgress',
    listener: (event: ProgressEvent) => void,
  ): { remove(): void };
}
interface ClipInfo { durationMs: number; hasAudio: boolean }
interface ProgressEvent { fraction: number }
type ErrorCode = 'ERR_TRIM_FAILED';
const Clip = requireNativeModule<ClipModule>('Clip');
`;

const SWIFT = `
public final class ClipModule: Module {
  public func definition() -> ModuleDefinition {
    Name("Clip")
    Events("onProgress")
    AsyncFunction("trimClip") { (uri: String, startMs: Int, promise: Promise) in
      self.sendEvent("onProgress", ProgressEvent().toDictionary())
      promise.reject("ERR_TRIM_FAILED", uri)
    }
    AsyncFunction("clearCache") { cache.clear() }
  }
}
struct ClipInfo: Record {
  @Field var durationMs: Int = 0
  @Field var hasAudio: Bool = false
}
struct ProgressEvent: Record {
  @Field var fraction: Double = 0
}
`;

const KOTLIN = `
class ClipModule : Module() {
  override fun definition() = ModuleDefinition {
    Name("Clip")
    Events("onProgress")
    AsyncFunction("trimClip") { uri: String, startMs: Int, promise: Promise ->
      sendEvent("onProgress", mapOf("fraction" to 0.0))
      promise.reject("ERR_TRIM_FAILED", uri, null)
    }
    AsyncFunction("clearCache") Coroutine { -> cache.clear() }
  }
}
class ClipInfo(
  @Field val durationMs: Int,
  @Field val hasAudio: Boolean,
) : Record
`;

describe.each([
  ['swift', SWIFT],
  ['kotlin', KOTLIN],
] as const)('%s', (language, validText) => {
  function findViolations(text: string) {
    return findApiViolations(
      parseContractApi(CONTRACT),
      parseNativeApi([{ filePath: 'Clip', language, text }]),
    );
  }

  test('accepts a module that matches the contract', () => {
    expect(findViolations(validText)).toEqual([]);
  });

  test.each([
    ['Missing module name Clip', 'Name("Clip")', 'Name("Clips")'],
    ['Missing function trimClip with argumentCount=2', '"trimClip"', '"cutClip"'],
    ['Unexpected function trimClip with argumentCount=1', 'startMs: Int, ', ''],
    ['Missing event onProgress', 'Events("onProgress")', 'Events("onUpdate")'],
    ['Unexpected sendEvent call for onUpdate', 'sendEvent("onProgress"', 'sendEvent("onUpdate"'],
    ['Missing field ProgressEvent.fraction', 'fraction', 'percent'],
    ['Unexpected field ClipInfo.lengthMs', 'durationMs', 'lengthMs'],
    ['Missing field ClipInfo.durationMs', '@Field ', ''],
    ['Missing error code ERR_TRIM_FAILED', '"ERR_TRIM_FAILED"', 'code'],
    ['Unexpected error code ERR_OTHER', 'ERR_TRIM_FAILED', 'ERR_OTHER'],
  ])('reports %j when %j becomes %j', (expectedViolation, original, replacement) => {
    expect(findViolations(validText.replace(original, replacement))).toContain(expectedViolation);
  });

  test('ignores a declaration in a comment', () => {
    expect(findViolations(validText.replace('Events(', '// Events('))).toEqual(['Missing event onProgress']);
  });
});
