CREATE FUNCTION open_space() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO spaces (id) VALUES (NEW.id);
  RETURN NEW;
END $$;

CREATE TRIGGER open_personal_space BEFORE INSERT ON users FOR EACH ROW EXECUTE FUNCTION open_space();
CREATE TRIGGER open_group_space BEFORE INSERT ON groups FOR EACH ROW EXECUTE FUNCTION open_space();

-- Totals move in the same statement as their completion, so they always equal its sum.
CREATE FUNCTION count_completion() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := CASE WHEN NEW.undone THEN -1 ELSE 1 END;
BEGIN
  UPDATE spaces SET stars = stars + step * NEW.stars, completed = completed + step
  WHERE id = NEW."spaceId";

  INSERT INTO monthly_totals AS totals ("spaceId", month, "userId", stars, completed)
  VALUES (NEW."spaceId", to_char(NEW.day, 'YYYY-MM'), NEW."userId", step * NEW.stars, step)
  ON CONFLICT ("spaceId", month, "userId") DO UPDATE
  SET stars = totals.stars + excluded.stars, completed = totals.completed + excluded.completed;
  RETURN NULL;
END $$;

CREATE TRIGGER count_new_completion AFTER INSERT ON completions
FOR EACH ROW WHEN (NOT NEW.undone) EXECUTE FUNCTION count_completion();

CREATE TRIGGER count_undo AFTER UPDATE OF undone ON completions
FOR EACH ROW WHEN (NEW.undone <> OLD.undone) EXECUTE FUNCTION count_completion();

-- Everyone who was ever in a group, with their score for a month. `ranked` says that they were a
-- member at its end. Boards and winners both come from here, so they cannot disagree.
CREATE FUNCTION month_scores(of_group uuid, of_month text)
RETURNS TABLE ("userId" uuid, stars integer, completed integer, ranked boolean, seq bigint)
LANGUAGE sql STABLE AS $$
  SELECT m."userId", coalesce(t.stars, 0), coalesce(t.completed, 0),
    (m.active AND m."joinedMonth" <= of_month) OR of_month = ANY (m."earlierMonths"), m.seq
  FROM memberships m
  LEFT JOIN monthly_totals t
    ON t."spaceId" = of_group AND t.month = of_month AND t."userId" = m."userId"
  WHERE m."groupId" = of_group
$$;

-- Sets a closed month's winners: several on a tie, and none if nobody scored.
CREATE FUNCTION set_winners(of_group uuid, of_month text) RETURNS SETOF monthly_prizes
LANGUAGE sql AS $$
  WITH scores AS (SELECT * FROM month_scores(of_group, of_month) WHERE ranked AND stars > 0),
    best AS (SELECT coalesce(max(stars), 0) AS stars FROM scores)
  UPDATE monthly_prizes
  SET "winningStars" = (SELECT stars FROM best),
    "winnerIds" = ARRAY(SELECT "userId" FROM scores JOIN best USING (stars) ORDER BY seq)
  WHERE "groupId" = of_group AND month = of_month AND "closedAt" IS NOT NULL
  RETURNING *
$$;

CREATE FUNCTION require_an_admin() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM memberships WHERE "groupId" = NEW."groupId" AND active AND role = 'admin'
  LIMIT 1 FOR SHARE;
  IF NOT FOUND THEN
    RAISE check_violation USING MESSAGE = 'A group needs an admin';
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER keep_an_admin AFTER UPDATE OF role, active ON memberships
FOR EACH ROW WHEN (OLD.active AND OLD.role = 'admin') EXECUTE FUNCTION require_an_admin();
