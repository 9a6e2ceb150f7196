import { getMetadataStorage, MetadataStorage } from 'class-validator';

/**
 * class-validator searches the rules of every class for each object that it checks. They never
 * change once a class is declared, and `validateInput` always asks in the same way.
 */
export function rememberValidationRules(): void {
  const storage = getMetadataStorage();
  type Search = MetadataStorage['getTargetValidationMetadatas'];
  const rulesByClass = new WeakMap<object, ReturnType<Search>>();
  storage.getTargetValidationMetadatas = (target, ...options) => {
    const rules =
      rulesByClass.get(target) ??
      MetadataStorage.prototype.getTargetValidationMetadatas.call(storage, target, ...options);
    rulesByClass.set(target, rules);
    return rules;
  };
}
