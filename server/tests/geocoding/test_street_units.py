import pytest

from pinroute.geocoding.street_units import remove_unit


@pytest.mark.parametrize(
    ("street", "expected"),
    [
        ("100 Example St #210", "100 Example St"),
        ("100 Example St, Suite 210", "100 Example St"),
        ("100 Example St Apt. B", "100 Example St"),
        ("100 Example St, 3rd Floor", "100 Example St"),
        ("Flat 2, 10 Mill Lane", "10 Mill Lane"),
        ("Mühlweg 3, 2. OG", "Mühlweg 3"),
        ("Calle Mayor 5, piso 2", "Calle Mayor 5"),
    ],
)
def test_unit_is_removed(street, expected):
    assert remove_unit(street) == expected


@pytest.mark.parametrize(
    "street", ["1 Ferry Building", "12 Flat Rock Road", "8 Rue Ste Catherine", "Rua Augusta, 24"]
)
def test_street_without_unit_is_unchanged(street):
    assert remove_unit(street) == street
