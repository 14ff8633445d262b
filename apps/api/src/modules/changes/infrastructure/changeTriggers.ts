import { hash } from "node:crypto";

import type pg from "pg";

import { encodeTagMask } from "../domain/tagMask.ts";
import { joinAudiences } from "./audiences.ts";
import { changeRules } from "./changeRules.ts";
import type { ChangeRule } from "./rules/changeRule.ts";

/** Holds the trigger functions. Dropping it drops their triggers too. */
export const TRIGGER_SCHEMA = "change_triggers";

/** Appends the rule's audiences to `audiences`, and its tags to `tag_masks` at the same indexes. */
function buildRuleSql({ tags, audiences, watchedValue, ignoresInserts }: ChangeRule): string {
  const conditions = [
    ignoresInserts ? "tg_op <> 'INSERT'" : "true",
    watchedValue ? `(${watchedValue("old")}) is distinct from (${watchedValue("new")})` : "true"
  ];
  return `
    if ${conditions.join(" and ")} then
      if tg_op <> 'INSERT' then audiences := audiences || ${joinAudiences(audiences, "old")}; end if;
      if tg_op <> 'DELETE' then audiences := audiences || ${joinAudiences(audiences, "new")}; end if;
      -- ${tags.join(", ")}
      tag_masks := tag_masks
        || array_fill(${encodeTagMask(tags)}::bigint, array[cardinality(audiences) - cardinality(tag_masks)]);
    end if;`;
}

function buildTriggerSql([table, rules]: [string, ChangeRule[]]): string {
  return `
    create function ${TRIGGER_SCHEMA}.${table}() returns trigger language plpgsql as $$
      declare
        audiences text[] := '{}';
        tag_masks bigint[] := '{}';
      begin
        ${rules.map(buildRuleSql).join("\n")}
        if cardinality(audiences) > 0 then
          insert into resource_changes (audience, tag_mask)
          select audience, bit_or(tag_mask) from (select unnest(audiences), unnest(tag_masks)) changes (audience, tag_mask)
          where audience is not null group by audience;
        end if;
        return null;
      end
    $$;
    create trigger log_changes after insert or update or delete on ${table}
      for each row execute function ${TRIGGER_SCHEMA}.${table}();`;
}

/**
 * Runs `migrateTables`, and replaces the triggers if `changeRules` differs from the installed rules.
 * Outdated triggers are dropped first, because they may read a column that a migration removes.
 */
export async function migrateWithChangeTriggers(
  client: pg.Client,
  migrateTables: () => Promise<void>
): Promise<void> {
  const triggerSql = Object.entries(changeRules).map(buildTriggerSql).join("\n");
  const checksum = hash("sha256", triggerSql);
  const { rowCount } = await client.query(
    "select where obj_description(to_regnamespace($1), 'pg_namespace') = $2",
    [TRIGGER_SCHEMA, checksum]
  );
  if (rowCount === 1) return migrateTables();

  await client.query(`drop schema if exists ${TRIGGER_SCHEMA} cascade`);
  await migrateTables();
  await client.query(`
    create schema ${TRIGGER_SCHEMA};
    comment on schema ${TRIGGER_SCHEMA} is '${checksum}';
    ${triggerSql}`);
}
