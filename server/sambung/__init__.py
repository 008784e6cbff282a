"""Server of Sambung."""
