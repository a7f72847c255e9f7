import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export const PROJECT_DIRECTORY = join(__dirname, '../../..');
const MODULES_DIRECTORY = join(PROJECT_DIRECTORY, 'modules');

const SOURCES_BY_PLATFORM = {
  android: { subdirectory: 'android/src', extension: '.kt', language: 'kotlin' },
  apple: { subdirectory: 'ios', extension: '.swift', language: 'swift' },
};

export type NativePlatform = keyof typeof SOURCES_BY_PLATFORM;

/** A function is described as "name/parameter count", with "async " before an asynchronous one. */
interface ModuleInterface {
  names: string[];
  functions: string[];
  events: string[];
}

registerDynamicLanguage({ kotlin, swift });

/** Lists each platform of each module in `modules/`, with the classes that its config names. */
export function listModuleTargets(): {
  moduleName: string;
  platform: NativePlatform;
  classNames: string[];
}[] {
  return readdirSync(MODULES_DIRECTORY).flatMap((moduleName) => {
    const configPath = join(MODULES_DIRECTORY, moduleName, 'expo-module.config.json');
    if (!existsSync(configPath)) return [];
    const config = JSON.parse(readFileSync(configPath, 'utf8'));
    return config.platforms.map((platform) => ({
      moduleName,
      platform,
      classNames: config[platform].modules,
    }));
  });
}

export function parseNativeSources(moduleName: string, platform: NativePlatform): SgNode[] {
  const { subdirectory, extension, language } = SOURCES_BY_PLATFORM[platform];
  const directory = join(MODULES_DIRECTORY, moduleName, subdirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => parse(language, readFileSync(join(directory, path), 'utf8')).root());
}

function findNodes(roots: SgNode[], rule: object): SgNode[] {
  return roots.flatMap((root) => root.findAll({ rule }));
}

export function findSyntaxErrors(roots: SgNode[]): string[] {
  return findNodes(roots, { kind: 'ERROR' }).map((node) => node.text());
}

/** Kotlin classes are qualified with their package, as in the module config. */
export function findModuleClasses(roots: SgNode[]): string[] {
  return roots.flatMap((root) => {
    const packageName = /^package (\S+)/m.exec(root.text())?.[1];
    return findNodes([root], { kind: 'class_declaration', regex: String.raw`^[^{]*:\s*Module\b` }).map(
      (node) => {
        const className = node.find({ rule: { kind: 'type_identifier' } }).text();
        return packageName ? `${packageName}.${className}` : className;
      },
    );
  });
}

export function readNativeInterface(roots: SgNode[]): ModuleInterface {
  const findCalls = (callee: string) =>
    findNodes(roots, {
      kind: 'simple_identifier',
      regex: `^${callee}$`,
      precedes: { kind: 'call_suffix' },
    }).map((node) => node.parent());
  return {
    names: findCalls('Name').flatMap(getStringArguments),
    functions: findCalls('(Async)?Function').map(describeNativeFunction).sort(),
    events: findCalls('Events').flatMap(getStringArguments).sort(),
  };
}

function getStringArguments(call: SgNode): string[] {
  const argumentList = call.find({ rule: { kind: 'value_arguments' } });
  return findNodes([argumentList], { kind: 'value_argument' }).map((node) => JSON.parse(node.text()));
}

function describeNativeFunction(call: SgNode): string {
  const lambdaRule = { rule: { kind: 'lambda_literal' } };
  const lambda = call.find(lambdaRule) ?? call.parent().find(lambdaRule);
  const signature = lambda.children().find((node) => /^lambda_(parameters|function_type)$/.test(node.kind()));
  // A trailing Promise parameter is supplied by Expo, not by the caller.
  const parameters = signature?.text().match(/(^|[(,])\s*\w+: (?!Promise\b)/g) ?? [];
  return describeFunction(getStringArguments(call)[0], parameters.length, call.text().startsWith('Async'));
}

function describeFunction(name: string, parameterCount: number, isAsync: boolean): string {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}

export function readTypeScriptInterface(moduleName: string): ModuleInterface {
  const root = parse(
    Lang.TypeScript,
    readFileSync(join(MODULES_DIRECTORY, moduleName, 'index.ts'), 'utf8'),
  ).root();
  const findMethodsIn = (ancestor: object) =>
    findNodes([root], { kind: 'method_signature', inside: { ...ancestor, stopBy: 'end' } });
  const events = findMethodsIn({ kind: 'type_alias_declaration', regex: String.raw`^type \w+Events` });
  return {
    names: root
      .findAll('requireNativeModule<$TYPE>($NAME)')
      .map((node) => node.getMatch('NAME').text().slice(1, -1)),
    functions: findMethodsIn({ kind: 'class_body' }).map(describeTypeScriptMethod).sort(),
    events: events.map((method) => method.field('name').text()).sort(),
  };
}

function describeTypeScriptMethod(method: SgNode): string {
  const parameters = method
    .field('parameters')
    .children()
    .filter((node) => node.isNamed());
  const isAsync = method.field('return_type').text().startsWith(': Promise<');
  return describeFunction(method.field('name').text(), parameters.length, isAsync);
}
