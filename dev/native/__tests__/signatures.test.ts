/** @jest-environment node */
import {
  listJavaSignatures,
  listKotlinSignatures,
  listObjectiveCSignatures,
  listSwiftCalls,
  listSwiftSelectors,
} from '../signatures';

describe('Android', () => {
  const expected = listJavaSignatures(
    'public abstract void buy(@Nullable String id, boolean isUpgrade, Promise promise);',
  );

  test('matches an override of the generated method', () => {
    expect(
      listKotlinSignatures(
        'override fun buy(\n id: String?,\n isUpgrade: Boolean,\n promise: Promise,\n) {',
      ),
    ).toEqual(expected);
  });

  test('tells a nullable parameter from a non-null one', () => {
    expect(
      listKotlinSignatures(
        'override fun buy(id: String, isUpgrade: Boolean, promise: Promise) {',
      ),
    ).not.toEqual(expected);
  });
});

describe('iOS', () => {
  const expected = listObjectiveCSignatures(
    '- (void)copy:(NSString *)uri\n  limit:(double)limit;',
  );

  test('matches an implementation with other parameter names', () => {
    expect(
      listObjectiveCSignatures(
        '- (void)copy:(NSString *)source limit:(double)count\n{',
      ),
    ).toEqual(expected);
  });

  test('tells parameter types apart', () => {
    expect(
      listObjectiveCSignatures(
        '- (void)copy:(NSString *)uri limit:(NSNumber *)limit\n{',
      ),
    ).not.toEqual(expected);
  });

  test('names a Swift method and a call to it alike', () => {
    const selectors = ['Files.copy:limit:'];
    expect(listSwiftCalls('[Files.shared copy:uri\n limit:limit];')).toEqual(
      selectors,
    );
    expect(
      listSwiftSelectors('@objc(Files)\nclass Files {\n  @objc(copy:limit:)'),
    ).toEqual(selectors);
  });
});
