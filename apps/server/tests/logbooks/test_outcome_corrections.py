from tests.helpers.logbooks import create_csv, preview_logbook


def test_corrected_outcome_is_not_reported_as_recognized():
    content = create_csv("Date,Procedure,Role,Outcome", "2026-01-08,Laparotomy,Primary,Guéri")

    [mapping] = preview_logbook(content, outcomes={"Guéri": "uncomplicated"}).outcomes

    assert (mapping.outcome, mapping.is_recognized) == ("uncomplicated", False)
