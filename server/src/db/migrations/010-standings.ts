// Whatever a sync is judged or answered by gives the driver's position a new version when it changes. So the write of
// a fix, which checks that version, needs to look at nothing else. The triggers wait for the commit, so that the
// position is the last row locked, and is held only briefly.
export const standings: string = `
  create function outdate_position() returns trigger language plpgsql as $$
  declare
    crossing text := coalesce(current_setting('app.all_companies', true), '');
    company uuid;
    driver uuid;
  begin
    -- A session belongs to no company, so whoever ends it may not see its member.
    perform set_config('app.all_companies', 'on', true);
    case tg_table_name
      when 'sessions' then select company_id, driver_id into company, driver from members where user_id = old.user_id;
      when 'members' then select old.company_id, old.driver_id into company, driver;
      when 'drivers' then select new.company_id, new.id into company, driver;
      when 'alerts' then select new.company_id, new.recipient_id into company, driver;
    end case;
    update driver_positions set last_fix_at = last_fix_at
    where company_id = company and driver_id = driver and xmin <> pg_current_xact_id()::xid;
    perform set_config('app.all_companies', crossing, true);
    return null;
  end $$;

  create constraint trigger outdate_position after delete or update of tracked_until on sessions
    initially deferred for each row execute function outdate_position();
  create constraint trigger outdate_position after delete or update of user_id, driver_id on members
    initially deferred for each row when (old.driver_id is not null) execute function outdate_position();
  create constraint trigger outdate_position after update of status, status_at, revision on drivers
    initially deferred for each row execute function outdate_position();
  create constraint trigger outdate_position after insert on alerts
    initially deferred for each row when (new.for_driver) execute function outdate_position();
`;
