// Reads method signatures from generated and handwritten sources, in a form
// that is equal when one method implements the other.

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(parameter => parameter !== '');
}

function convertJavaParameter(parameter: string): string {
  const words = parameter.split(/\s+/);
  const javaType = words[words.length - 2];
  const kotlinType = KOTLIN_TYPES_BY_JAVA_TYPE[javaType] ?? javaType;
  return words[0] === '@Nullable' ? `${kotlinType}?` : kotlinType;
}

/** Returns each abstract method with Kotlin's types, such as "f(String?, Promise)". */
export function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract \w+ (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters]) =>
      `${name}(${splitParameters(parameters)
        .map(convertJavaParameter)
        .join(', ')})`,
  );
}

export function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters]) =>
      `${name}(${splitParameters(parameters)
        .map(parameter => parameter.replace(/^\w+:\s*/, ''))
        .join(', ')})`,
  );
}

/** Returns each instance method without whitespace and parameter names. */
export function listObjectiveCSignatures(source: string): string[] {
  return [...source.matchAll(/^- (\([^;{]+)/gm)].map(([, declaration]) =>
    declaration.replace(/(:\s*\([^)]*\))\s*\w+/g, '$1').replace(/\s/g, ''),
  );
}

/** Returns each message to a Swift singleton, such as "Service.getStatus:reject:". */
export function listSwiftCalls(objectiveCSource: string): string[] {
  return [...objectiveCSource.matchAll(/\[(\w+)\.shared ([^\]^]+)/g)].map(
    ([, className, message]) =>
      `${className}.${message.match(/\w+:/g)?.join('')}`,
  );
}

/** Returns the selectors that a file's class exports, in the form of listSwiftCalls. */
export function listSwiftSelectors(swiftSource: string): string[] {
  const className = swiftSource.match(/^@objc\((\w+)\)$/m)?.[1];
  return [...swiftSource.matchAll(/@objc\(([\w:]+:)\)/g)].map(
    ([, selector]) => `${className}.${selector}`,
  );
}
