import { runSql } from './database.js';

const INSERT_ITEMS = `
  with given as (
    select * from jsonb_to_recordset($1) as item (
      id uuid, title text, category opportunity_category, description text, organizer text,
      "startDate" date, "endDate" date, deadline date, rolling boolean, status opportunity_status,
      "publishedAt" timestamptz, "updatedAt" timestamptz, links jsonb
    )
  ), items as (
    insert into opportunities (
      id, title, category, description, organizer, start_date, end_date, deadline, rolling, status,
      published_at, updated_at
    )
    select id, title, category, coalesce(description, ''), organizer, "startDate", "endDate",
      deadline, coalesce(rolling, false), status, "publishedAt", coalesce("updatedAt", now())
    from given
  )
  insert into links (opportunity_id, label, url, position)
  select id, link ->> 'label', link ->> 'url', place - 1
  from given, jsonb_array_elements(links) with ordinality listed (link, place)`;

/** Inserts Items with their links in one statement, as an operator would: nobody is notified. */
export const storeItems = (instance, items) =>
  runSql(instance, INSERT_ITEMS, [JSON.stringify(items)]);
